import { useState } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { TextButton } from '@/components/ui/TextButton';
import { FieldPair } from '@/features/journal/components/FieldPair';
import type { TradeFormValues } from '@/features/journal/tradeForm';
import { KIND_LABELS } from '@/features/journal/tradeFormat';
import type { InstrumentDefaults, InstrumentKind, TradeCreation } from '@/services/api/generated';

const FOREX_LOT_SIZE = '100000';
const FOREX_UNITS = [
  { label: 'Size in units', value: '1' },
  { label: 'Size in lots', value: FOREX_LOT_SIZE },
];
const KIND_OPTIONS = (Object.keys(KIND_LABELS) as InstrumentKind[]).map((value) => ({
  label: KIND_LABELS[value],
  value,
}));

type InstrumentFieldsProps = {
  /** Unknown while offline. The server then applies them when it receives the trade. */
  defaults: InstrumentDefaults | undefined;
  form: UseFormReturn<TradeFormValues, unknown, TradeCreation>;
};

/** The symbol, and what it was understood as. The details unfold where they need the user's attention. */
export function InstrumentFields({ defaults, form: { control, setValue } }: InstrumentFieldsProps) {
  const [chosenKind, multiplier, currency] = useWatch({ control, name: ['kind', 'multiplier', 'currency'] });
  const { errors } = useFormState({ control });
  const [isExpanded, setIsExpanded] = useState(false);
  const kind = chosenKind ?? defaults?.kind;
  const hasDetails = isExpanded || kind === 'future' || !!errors.multiplier || !!errors.currency;

  function resetDetails(newKind: InstrumentKind | null) {
    setValue('kind', newKind, { shouldDirty: true });
    setValue('multiplier', '');
    setValue('currency', '');
  }

  return (
    <>
      <FormTextField
        autoCapitalize="characters"
        autoCorrect={false}
        control={control}
        hint={
          defaults &&
          [defaults.name, KIND_LABELS[defaults.kind], currency || defaults.currency]
            .filter(Boolean)
            .join(' · ')
        }
        label="Symbol"
        name="symbol"
        onChange={() => resetDetails(null)}
        placeholder="AAPL, EUR/USD, MESM6"
        trailing={!hasDetails && <TextButton label="Details" onPress={() => setIsExpanded(true)} />}
      />
      {hasDetails && (
        <>
          <SelectField
            label="Type"
            onChange={resetDetails}
            options={KIND_OPTIONS}
            placeholder="From the symbol"
            value={kind}
          />
          <FieldPair>
            <FormTextField
              control={control}
              hint="Value of one point"
              inputMode="decimal"
              label="Multiplier"
              name="multiplier"
              placeholder={defaults?.multiplier ?? undefined}
            />
            <FormTextField
              autoCapitalize="characters"
              autoCorrect={false}
              control={control}
              label="Currency"
              name="currency"
              placeholder={defaults?.currency}
            />
          </FieldPair>
        </>
      )}
      {kind === 'forex' && (
        <SegmentedControl
          label="Size unit"
          onChange={(value) => setValue('multiplier', value, { shouldDirty: true })}
          options={FOREX_UNITS}
          value={multiplier || '1'}
        />
      )}
    </>
  );
}
