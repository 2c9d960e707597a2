import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toasts';
import { PasswordField } from '@/features/auth/components/fields';
import { newPasswordSchema, passwordSchema } from '@/features/auth/validation';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { useChangePasswordMutation } from '@/services/api/generated';
import { goBack } from '@/utils/navigation';

const formSchema = z.object({ currentPassword: passwordSchema, newPassword: newPasswordSchema });

export function ChangePasswordScreen() {
  const [changePassword, { error, isLoading }] = useChangePasswordMutation();
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { currentPassword: '', newPassword: '' },
    resolver: zodResolver(formSchema),
  });

  const submitForm = handleSubmit(async (passwordChange) => {
    const { data } = await changePassword({ passwordChange });
    if (!data) return;
    showToast({ title: 'Password changed' });
    goBack();
  });

  return (
    <Screen subtitle="This signs you out everywhere else" title="Change password">
      <PasswordField
        control={control}
        label="Current password"
        name="currentPassword"
        onSubmitEditing={() => setFocus('newPassword')}
        returnKeyType="next"
      />
      <PasswordField
        control={control}
        isNew
        label="New password"
        name="newPassword"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice error={error} />
      <Button isLoading={isLoading} label="Save password" onPress={submitForm} />
    </Screen>
  );
}
