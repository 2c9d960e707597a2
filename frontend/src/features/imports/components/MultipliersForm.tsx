import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { QuestionScreen } from '@/features/imports/components/QuestionScreen';
import { useImportAnswers } from '@/features/imports/useImportAnswers';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { ImportDetail } from '@/services/api/generated';
import { positiveDecimalSchema } from '@/utils/validation';

const schema = z.object({
  rows: z.array(z.object({ contract: z.string(), multiplier: positiveDecimalSchema })),
});

type MultipliersFormProps = { contracts: string[]; detail: ImportDetail };

export function MultipliersForm({ contracts, detail }: MultipliersFormProps) {
  const isOffline = useIsOffline();
  const { error, isSending, sendAnswers } = useImportAnswers(detail);
  const { control, handleSubmit } = useForm({
    defaultValues: { rows: contracts.map((contract) => ({ contract, multiplier: '' })) },
    resolver: zodResolver(schema),
  });
  const submitForm = handleSubmit(({ rows }) => {
    const entered = Object.fromEntries(rows.map(({ contract, multiplier }) => [contract, multiplier]));
    return sendAnswers({ multipliers: { ...detail.answers.multipliers, ...entered } });
  });
  return (
    <QuestionScreen
      error={error}
      explanation="Enter what one contract or lot makes when the price moves by 1. It’s in the contract specification: 50 for the E-mini S&P 500, and 1 for a share."
      fileName={detail.fileName}
      footer={<Button isDisabled={isOffline} isLoading={isSending} label="Continue" onPress={submitForm} />}
      question="What is one point worth?"
    >
      {contracts.map((contract, index) => (
        <FormTextField
          control={control}
          inputMode="decimal"
          key={contract}
          label={`Point value of ${contract}`}
          name={`rows.${index}.multiplier`}
        />
      ))}
    </QuestionScreen>
  );
}
