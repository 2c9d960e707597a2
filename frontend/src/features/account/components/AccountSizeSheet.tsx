import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { useAccount } from '@/hooks/useAccount';
import { useUpdateAccountMutation } from '@/services/api/generated';
import { positiveDecimalSchema } from '@/utils/validation';

const formSchema = z.object({
  // "25,000" would otherwise be read as 25 with a decimal comma.
  accountSize: positiveDecimalSchema.refine(
    (value) => !/\.\d{3}/.test(value),
    'Leave out the thousands separator.',
  ),
});

type AccountSizeSheetProps = { isVisible: boolean; onClose: () => void };

export function AccountSizeSheet({ isVisible, onClose }: AccountSizeSheetProps) {
  const { accountSize, baseCurrency } = useAccount();
  const [updateAccount, { error, isLoading }] = useUpdateAccountMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    values: { accountSize: accountSize ?? '' },
  });

  const submitForm = handleSubmit(async (accountUpdate) => {
    const { data } = await updateAccount({ accountUpdate });
    if (data) onClose();
  });

  return (
    <Sheet
      footer={<Button isLoading={isLoading} label="Save" onPress={submitForm} />}
      isVisible={isVisible}
      onClose={onClose}
      title="Your account size"
    >
      <Text color="muted">Rules such as “risk at most 1%” are a share of this amount.</Text>
      <FormTextField
        autoFocus
        control={control}
        inputMode="decimal"
        label="Account size"
        name="accountSize"
        trailing={<Text color="muted">{baseCurrency}</Text>}
      />
      <ErrorNotice error={error} />
    </Sheet>
  );
}
