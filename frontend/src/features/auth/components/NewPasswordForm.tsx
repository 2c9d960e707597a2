import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { CodeField, PasswordField } from '@/features/auth/components/fields';
import { codeSchema, newPasswordSchema } from '@/features/auth/validation';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { useResetPasswordMutation } from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { signedIn } from '@/store/session';

const formSchema = z.object({ code: codeSchema, newPassword: newPasswordSchema });

type NewPasswordFormProps = { email: string };

export function NewPasswordForm({ email }: NewPasswordFormProps) {
  const dispatch = useAppDispatch();
  const [resetPassword, { error, isLoading }] = useResetPasswordMutation();
  const { control, handleSubmit } = useForm({
    defaultValues: { code: '', newPassword: '' },
    resolver: zodResolver(formSchema),
  });

  const submitForm = handleSubmit(async (values) => {
    const { data } = await resetPassword({ passwordReset: { ...values, email } });
    if (data) dispatch(signedIn(data.token));
  });

  return (
    <>
      <Text color="muted" variant="bodyLarge">
        If {email} has an account, we’ve sent it a code. A new password signs you out everywhere else.
      </Text>
      <CodeField autoFocus control={control} name="code" />
      <PasswordField
        control={control}
        isNew
        label="New password"
        name="newPassword"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice error={error} />
      <Button isLoading={isLoading} label="Save and sign in" onPress={submitForm} />
    </>
  );
}
