import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { useAccount } from '@/hooks/useAccount';
import { useUpdateAccountMutation } from '@/services/api/generated';
import { positiveDecimalSchema } from '@/utils/validation';

const SCHEMA = z.object({ accountSize: positiveDecimalSchema });

/** Asks for the account size that percent limits need. It shows nothing once the size is known. */
export function AccountSizePrompt() {
  const { accountSize, baseCurrency } = useAccount();
  const [isOpen, setIsOpen] = useState(false);
  const [updateAccount, { error, isLoading }] = useUpdateAccountMutation();
  const { control, handleSubmit } = useForm({
    defaultValues: { accountSize: '' },
    resolver: zodResolver(SCHEMA),
  });
  if (accountSize !== null) return null;

  const saveAccountSize = handleSubmit(async (accountUpdate) => {
    const result = await updateAccount({ accountUpdate });
    if (!result.error) setIsOpen(false);
  });

  return (
    <>
      <Notice
        action={{ label: 'Set size', onPress: () => setIsOpen(true) }}
        icon="wallet"
        message="Percent limits need your account size."
        tone="warning"
      />
      <Sheet
        footer={<Button isLoading={isLoading} label="Save account size" onPress={saveAccountSize} />}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title="Account size"
      >
        <Text color="muted">
          The money you trade with, across all brokers. You can change it in Account; trades that were already
          checked keep their results.
        </Text>
        <FormTextField
          autoFocus
          control={control}
          inputMode="decimal"
          label={`Account size in ${baseCurrency}`}
          name="accountSize"
          onSubmitEditing={saveAccountSize}
        />
        <ErrorNotice error={error} />
      </Sheet>
    </>
  );
}
