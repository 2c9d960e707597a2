import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormTextField } from '@/components/ui/FormTextField';
import { WriteSheet } from '@/features/journal/components/WriteSheet';
import { allowEmpty, amountSchema, findLevelProblem } from '@/features/journal/tradeForm';
import type { JournalTrade } from '@/services/api/generated';

const FIELDS = ['initialStop', 'stop', 'target'] as const;
const levelSchema = allowEmpty(amountSchema);

/** Outputs the changed levels only. An unchanged one may lie beyond an entry that later fills have moved. */
function buildLevelsSchema(trade: JournalTrade) {
  return z
    .object({ initialStop: levelSchema, stop: levelSchema, target: levelSchema })
    .transform((levels, context) => {
      const changedFields = FIELDS.filter((field) => levels[field] !== trade[field]);
      for (const field of changedFields.filter((name) => name !== 'stop')) {
        const message = findLevelProblem(
          field === 'target' ? field : 'stop',
          levels[field],
          trade.side,
          trade.entry,
        );
        if (message) context.addIssue({ code: 'custom', message, path: [field] });
      }
      return Object.fromEntries(changedFields.map((field) => [field, levels[field]]));
    });
}

type LevelsSheetProps = { onClose: () => void; trade: JournalTrade };

export function LevelsSheet({ onClose, trade }: LevelsSheetProps) {
  const form = useForm({
    defaultValues: {
      initialStop: trade.initialStop ?? '',
      stop: trade.stop ?? '',
      target: trade.target ?? '',
    },
    resolver: zodResolver(buildLevelsSchema(trade)),
  });
  const field = { control: form.control, inputMode: 'decimal', placeholder: 'None' } as const;
  return (
    <WriteSheet
      buildWrite={(update) => ({ kind: 'update', symbol: trade.displaySymbol, tradeId: trade.id, update })}
      form={form}
      onClose={onClose}
      successTitle="Stop and target saved"
      title="Stop and target"
    >
      {trade.status === 'open' && (trade.stop ?? trade.initialStop) !== null && (
        <FormTextField
          hint="Moving it is recorded, with the time."
          label="Current stop"
          name="stop"
          {...field}
        />
      )}
      <FormTextField
        hint="The stop you entered with. It sets your 1R."
        label="Initial stop"
        name="initialStop"
        {...field}
      />
      <FormTextField label="Target" name="target" {...field} />
    </WriteSheet>
  );
}
