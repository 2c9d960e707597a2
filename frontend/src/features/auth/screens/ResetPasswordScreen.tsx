import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { EmailField } from '@/features/auth/components/fields';
import { NewPasswordForm } from '@/features/auth/components/NewPasswordForm';
import { emailSchema } from '@/features/auth/validation';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { useRequestPasswordResetMutation } from '@/services/api/generated';

const formSchema = z.object({ email: emailSchema });

export function ResetPasswordScreen() {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const [recipient, setRecipient] = useState<string | null>(null);
  const [requestReset, { error, isLoading }] = useRequestPasswordResetMutation();
  const { control, handleSubmit } = useForm({ defaultValues: { email }, resolver: zodResolver(formSchema) });

  const submitForm = handleSubmit(async (passwordResetRequest) => {
    const result = await requestReset({ passwordResetRequest });
    if (!result.error) setRecipient(passwordResetRequest.email);
  });

  return (
    <Screen title="Reset your password">
      {recipient ? (
        <>
          <NewPasswordForm email={recipient} />
          <TextButton label="Send a new code" onPress={() => setRecipient(null)} />
        </>
      ) : (
        <>
          <Text color="muted" variant="bodyLarge">
            We’ll email you a code to choose a new password.
          </Text>
          <EmailField
            control={control}
            name="email"
            onSubmitEditing={() => submitForm()}
            returnKeyType="send"
          />
          <ErrorNotice error={error} />
          <Button isLoading={isLoading} label="Send code" onPress={submitForm} />
        </>
      )}
    </Screen>
  );
}
