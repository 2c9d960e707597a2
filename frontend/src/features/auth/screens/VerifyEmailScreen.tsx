import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { CodeField } from '@/features/auth/components/fields';
import { codeSchema } from '@/features/auth/validation';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { useAccount } from '@/hooks/useAccount';
import { useRequestVerificationMutation, useVerifyEmailMutation } from '@/services/api/generated';
import { goBack } from '@/utils/navigation';

const formSchema = z.object({ code: codeSchema });

export function VerifyEmailScreen() {
  const { email, isEmailVerified } = useAccount();
  const [verifyEmail, verification] = useVerifyEmailMutation();
  const [requestCode, codeRequest] = useRequestVerificationMutation();
  const { control, handleSubmit } = useForm({
    defaultValues: { code: '' },
    resolver: zodResolver(formSchema),
  });
  const submitForm = handleSubmit((emailVerification) => verifyEmail({ emailVerification }));

  return (
    <Screen title="Verify your email">
      {isEmailVerified || verification.isSuccess ? (
        <EmptyState
          action={{ label: 'Done', onPress: goBack }}
          icon="check"
          message={`Alerts and codes go to ${email}.`}
          title="Email verified"
          tone="success"
        />
      ) : (
        <>
          <Text color="muted" variant="bodyLarge">
            Enter the code that we sent to {email}. It works for one hour.
          </Text>
          <CodeField autoFocus control={control} name="code" onSubmitEditing={() => submitForm()} />
          <ErrorNotice error={verification.error} />
          <Button isLoading={verification.isLoading} label="Verify" onPress={submitForm} />
          <TextButton isDisabled={codeRequest.isLoading} label="Send a new code" onPress={requestCode} />
          <ErrorNotice error={codeRequest.error} />
          {codeRequest.isSuccess && <Notice icon="mail" message="A new code is on its way." />}
        </>
      )}
    </Screen>
  );
}
