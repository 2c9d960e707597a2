import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { AppleSignInButton } from '@/features/auth/components/AppleSignInButton';
import { EmailField, PasswordField } from '@/features/auth/components/fields';
import { getDeviceTimezone } from '@/features/auth/deviceTimezone';
import { emailSchema, newPasswordSchema } from '@/features/auth/validation';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { useOpenLegalPage } from '@/features/shared/useOpenLegalPage';
import { getErrorCode, getErrorMessage } from '@/services/api/errors';
import { useSignUpMutation } from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { signedIn } from '@/store/session';

const formSchema = z.object({ email: emailSchema, inviteCode: z.string(), password: newPasswordSchema });

const FIELDS_BY_ERROR_CODE: Partial<Record<string, 'email' | 'inviteCode'>> = {
  emailTaken: 'email',
  invalidInviteCode: 'inviteCode',
  selfInvite: 'inviteCode',
};

export function SignUpScreen() {
  const { inviteCode: linkedInviteCode = '' } = useLocalSearchParams<{ inviteCode?: string }>();
  const dispatch = useAppDispatch();
  const openLegalPage = useOpenLegalPage();
  const [signUp, { error, isLoading }] = useSignUpMutation();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    values: { email: '', inviteCode: linkedInviteCode, password: '' },
  });
  const inviteCode = useWatch({ control, name: 'inviteCode' });

  const submitForm = handleSubmit(async (values) => {
    const result = await signUp({ registration: { ...values, timezone: getDeviceTimezone() } });
    const invalidField = FIELDS_BY_ERROR_CODE[getErrorCode(result.error)];
    if (invalidField) setError(invalidField, { message: getErrorMessage(result.error) });
    if (result.data) dispatch(signedIn(result.data.token));
  });

  return (
    <Screen subtitle="Free, with one chart report a week" title="Create an account">
      <EmailField
        control={control}
        name="email"
        onSubmitEditing={() => setFocus('password')}
        returnKeyType="next"
      />
      <PasswordField
        control={control}
        isNew
        name="password"
        onSubmitEditing={() => submitForm()}
        returnKeyType="go"
      />
      <FormTextField
        autoCapitalize="characters"
        autoCorrect={false}
        control={control}
        hint="You and your friend each get free reports once you verify your email."
        icon="gift"
        label="Invite code (optional)"
        maxLength={32}
        name="inviteCode"
      />
      {!FIELDS_BY_ERROR_CODE[getErrorCode(error)] && <ErrorNotice error={error} />}
      <Button isLoading={isLoading} label="Create account" onPress={submitForm} />
      <AppleSignInButton inviteCode={inviteCode} />
      <Text align="center" color="muted" variant="caption">
        By continuing you accept the{' '}
        <Text color="accent" onPress={() => openLegalPage('terms')} role="link" variant="captionStrong">
          terms of use
        </Text>{' '}
        and the{' '}
        <Text color="accent" onPress={() => openLegalPage('privacy')} role="link" variant="captionStrong">
          privacy policy
        </Text>
        .
      </Text>
    </Screen>
  );
}
