import { zodResolver } from '@hookform/resolvers/zod';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState, type ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { ChipField } from '@/components/ui/ChipField';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { FieldPair } from '@/features/journal/components/FieldPair';
import { FormInstantField } from '@/features/journal/components/FormInstantField';
import { InstrumentFields } from '@/features/journal/components/InstrumentFields';
import { TagChips } from '@/features/journal/components/TagChips';
import {
  buildFormValues,
  buildTradeSchema,
  MAX_NOTE_LENGTH,
  type TradeFormValues,
} from '@/features/journal/tradeForm';
import { describeRejection } from '@/features/journal/tradeFormat';
import { SetupPicker } from '@/features/plans/components/SetupPicker';
import { SIDE_OPTIONS } from '@/features/shared/sideOptions';
import { UnsavedChangesGuard } from '@/features/shared/UnsavedChangesGuard';
import { useAccount } from '@/hooks/useAccount';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useGetInstrumentQuery, type TradeCreation } from '@/services/api/generated';
import type { ApiError } from '@/services/api/transport';
import { formatTimezone } from '@/utils/dates';
import { goBack } from '@/utils/navigation';

const STATUS_OPTIONS = [
  { label: 'Closed', value: 'closed' },
  { label: 'Still open', value: 'open' },
] as const;

type TradeFormProps = {
  actions?: ReactNode;
  initialRejection?: ApiError;
  initialValues?: Partial<TradeCreation>;
  notice?: string;
  /** Returns the server's refusal, or null once the trade is stored or queued. */
  onSubmit: (creation: TradeCreation) => Promise<ApiError | null>;
  title: string;
};

/** A whole screen, which leaves once its trade is saved. */
export function TradeForm({
  actions,
  initialRejection,
  initialValues,
  notice,
  onSubmit,
  title,
}: TradeFormProps) {
  const { timezone } = useAccount();
  const [defaultValues] = useState(() => buildFormValues(initialValues));
  const [rejection, setRejection] = useState(initialRejection ?? null);
  const [isSaved, setIsSaved] = useState(false);
  const [isMultiplierRequired, setIsMultiplierRequired] = useState(false);
  const form = useForm<TradeFormValues, unknown, TradeCreation>({
    defaultValues,
    resolver: (values, ...options) =>
      zodResolver(buildTradeSchema(values, isMultiplierRequired))(values, ...options),
  });
  const { control, formState, getFieldState, handleSubmit, setError, setValue } = form;
  const [typedSymbol, kind, side, status] = useWatch({ control, name: ['symbol', 'kind', 'side', 'status'] });
  const symbol = useDebouncedValue(typedSymbol.trim());
  const instrument = useGetInstrumentQuery(symbol ? { kind, symbol } : skipToken);
  const defaults = symbol && symbol === typedSymbol.trim() ? instrument.currentData : undefined;
  if (isMultiplierRequired !== (defaults?.multiplier === null))
    setIsMultiplierRequired(!isMultiplierRequired);

  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved]);

  const rejectedField = Object.keys(defaultValues).find(
    (name) =>
      rejection && (name in rejection.fields || (name === 'stop' && 'initialStop' in rejection.fields)),
  ) as keyof TradeFormValues | undefined;

  useEffect(() => {
    if (rejection && rejectedField) setError(rejectedField, { message: describeRejection(rejection) });
  }, [rejectedField, rejection, setError]);

  async function saveTrade(creation: TradeCreation) {
    const result = await onSubmit(creation);
    setRejection(result);
    setIsSaved(result === null);
  }

  /** Most trades close on the day that they open, so the exit follows until the user sets it. */
  function moveExitWithEntry(openedAt: Date) {
    if (!initialValues?.closedAt && !getFieldState('closedAt').isDirty) setValue('closedAt', openedAt);
  }

  const hasFieldErrors = Object.keys(formState.errors).length > 0;
  const decimalField = { control, inputMode: 'decimal' } as const;
  return (
    <Screen
      actions={actions}
      footer={
        <>
          {hasFieldErrors && <Notice message="Check the fields marked in red." tone="danger" />}
          {rejection && !rejectedField && <Notice message={describeRejection(rejection)} tone="danger" />}
          <Button isLoading={formState.isSubmitting} label="Save trade" onPress={handleSubmit(saveTrade)} />
        </>
      }
      subtitle={`Times are in ${formatTimezone(timezone)} time`}
      title={title}
    >
      {notice !== undefined && <Notice message={notice} />}
      <InstrumentFields defaults={defaults} form={form} />
      <SegmentedControl
        label="Side"
        onChange={(value) => setValue('side', value, { shouldDirty: true })}
        options={SIDE_OPTIONS}
        value={side}
      />
      <FieldPair>
        <FormTextField label="Quantity" name="qty" {...decimalField} />
        <FormTextField label="Entry price" name="entry" {...decimalField} />
      </FieldPair>
      {status !== 'planned' && (
        <>
          <FormInstantField control={control} label="Entry" name="openedAt" onChange={moveExitWithEntry} />
          <SegmentedControl
            label="Status"
            onChange={(value) => setValue('status', value, { shouldDirty: true })}
            options={STATUS_OPTIONS}
            value={status}
          />
        </>
      )}
      {status === 'closed' ? (
        <>
          <FieldPair>
            <FormTextField label="Exit price" name="exit" {...decimalField} />
            <FormTextField label="Fees" name="fees" placeholder="0" {...decimalField} />
          </FieldPair>
          <FormInstantField control={control} label="Exit" name="closedAt" />
        </>
      ) : (
        <FormTextField label="Fees" name="fees" placeholder="0" {...decimalField} />
      )}
      <SectionHeader title="Your plan" />
      <FieldPair>
        <FormTextField label="Initial stop" name="stop" placeholder="Optional" {...decimalField} />
        <FormTextField label="Target" name="target" placeholder="Optional" {...decimalField} />
      </FieldPair>
      <Controller
        control={control}
        name="setupPlanId"
        render={({ field: { onChange, value } }) => (
          <SetupPicker direction={side} onChange={onChange} value={value} />
        )}
      />
      {status !== 'planned' && (
        <Controller
          control={control}
          name="tag"
          render={({ field: { onChange, value } }) => (
            <ChipField label="Why did you take it?">
              <TagChips onChange={onChange} value={value} />
            </ChipField>
          )}
        />
      )}
      <FormTextField
        control={control}
        label="Note"
        maxLength={MAX_NOTE_LENGTH}
        multiline
        name="note"
        placeholder="What did you see, and how did you feel?"
      />
      <UnsavedChangesGuard hasChanges={formState.isDirty && !isSaved} />
    </Screen>
  );
}
