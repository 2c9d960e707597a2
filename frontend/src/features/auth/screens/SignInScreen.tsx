import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { Spacing } from '@/constants/theme';
import { AppleSignInButton } from '@/features/auth/components/AppleSignInButton';
import { BrandHeader } from '@/features/auth/components/BrandHeader';
import { EmailField, PasswordField } from '@/features/auth/components/fields';
import { emailSchema, passwordSchema } from '@/features/auth/validation';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { RiskDisclaimer } from '@/features/shared/RiskDisclaimer';
import { useSignInMutation } from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { signedIn } from '@/store/session';

const formSchema = z.object({ email: emailSchema, password: passwordSchema });

export function SignInScreen() {
  const dispatch = useAppDispatch();
  const [signIn, { error, isLoading }] = useSignInMutation();
  const { control, getValues, handleSubmit, setFocus } = useForm({
    defaultValues: { email: '', password: '' },
    resolver: zodResolver(formSchema),
  });

  const submitForm = handleSubmit(async (credentials) => {
    const { data } = await signIn({ credentials });
    if (data) dispatch(signedIn(data.token));
  });

  return (
    <Screen>
      <BrandHeader />
      <EmailField
        control={control}
        isLabelHidden
        name="email"
        onSubmitEditing={() => setFocus('password')}
        returnKeyType="next"
      />
      <PasswordField
        control={control}
        isLabelHidden
        name="password"
        onSubmitEditing={() => submitForm()}
        returnKeyType="go"
      />
      <View style={styles.forgotPassword}>
        <TextButton
          label="Forgot password?"
          onPress={() => router.push({ params: { email: getValues('email') }, pathname: '/reset-password' })}
        />
      </View>
      <ErrorNotice error={error} />
      <Button isLoading={isLoading} label="Sign in" onPress={submitForm} />
      <AppleSignInButton />
      <Row gap="xs" style={styles.signUp}>
        <Text color="muted">New here?</Text>
        <TextButton label="Create an account" onPress={() => router.push('/sign-up')} />
      </Row>
      <RiskDisclaimer style={styles.disclaimer} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  disclaimer: { marginTop: 'auto' },
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -Spacing.sm },
  signUp: { justifyContent: 'center' },
});
