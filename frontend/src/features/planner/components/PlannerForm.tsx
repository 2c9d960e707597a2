import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useOutboxWriter } from '@/features/journal/useOutbox';
import { ChartCard } from '@/features/planner/components/ChartCard';
import type { LineDrag } from '@/features/planner/components/DraggableLines';
import { FigureTiles } from '@/features/planner/components/FigureTiles';
import { PlanChecklist, PlanCheckTally } from '@/features/planner/components/PlanChecklist';
import { PriceFields, SizeFields } from '@/features/planner/components/TermsFields';
import {
  computeFigures,
  findPlanIdForSide,
  findSideErrors,
  getInitialPrices,
  hasValidSides,
  mirrorPrices,
  pricesSchema,
  termsSchema,
  type TermsInput,
} from '@/features/planner/tradeTerms';
import { usePlanCheck } from '@/features/planner/usePlanCheck';
import { SetupPicker } from '@/features/plans/components/SetupPicker';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { UnsavedChangesGuard } from '@/features/shared/UnsavedChangesGuard';
import type { PlannerInstrument, Side, TradingPlan } from '@/services/api/generated';
import type { ApiError } from '@/services/api/transport';
import { goBack } from '@/utils/navigation';

const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

type PlannerFormProps = {
  initialPlanId: string | null;
  initialSide: Side;
  instrument: PlannerInstrument;
  plans: readonly TradingPlan[];
};

export function PlannerForm({ initialPlanId, initialSide, instrument, plans }: PlannerFormProps) {
  const { asset, chartStart, figureCurrency, symbol } = instrument;
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: {
      ...getInitialPrices(initialSide, instrument),
      fees: '',
      qty: null,
      setupPlanId: initialPlanId,
      side: initialSide,
    },
    mode: 'onChange',
    resolver: zodResolver(termsSchema),
  });
  const values = useWatch({ control }) as TermsInput;
  const [drag, setDrag] = useState<LineDrag | null>(null);
  const { submitWrite } = useOutboxWriter();
  const [rejection, setRejection] = useState<ApiError | null>(null);
  const [isSaved, setIsSaved] = useState(false);

  const { side } = values;
  const prices = pricesSchema.safeParse(values).data ?? null;
  const draggedPrice = drag && { [drag.name]: drag.price };
  const sideErrors = prices ? findSideErrors(side, { ...prices, ...draggedPrice }) : {};
  const parsedTerms = termsSchema.safeParse(values).data;
  const terms = parsedTerms && hasValidSides(side, parsedTerms) ? parsedTerms : null;
  const planCheck = usePlanCheck(symbol, terms);
  const qty = parsedTerms?.qty ?? planCheck.check?.qty;
  const figures =
    parsedTerms && qty ? computeFigures({ ...parsedTerms, ...draggedPrice, qty }, instrument) : null;
  const setup = plans.find(({ id }) => id === values.setupPlanId);
  // A size from the risk rule is about to change while its check is pending.
  const isSizePending = values.qty === null && !planCheck.isCurrent && !planCheck.error;

  // The guard has to see that nothing is unsaved before the screen is left.
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved]);

  function dropLine({ name, price }: LineDrag) {
    setValue(name, price, EDIT_OPTIONS);
    setDrag(null);
  }

  function switchSide() {
    const newSide = side === 'long' ? 'short' : 'long';
    setValue('side', newSide, EDIT_OPTIONS);
    setValue('setupPlanId', findPlanIdForSide(plans, setup, newSide), EDIT_OPTIONS);
    if (!prices || !hasValidSides(side, prices)) return;
    const { stop, target } = mirrorPrices(prices);
    setValue('stop', stop, EDIT_OPTIONS);
    setValue('target', target, EDIT_OPTIONS);
  }

  const saveTrade = handleSubmit(async (validTerms) => {
    if (!qty) return;
    const creation = { ...validTerms, qty, status: 'planned' as const, symbol };
    const error = await submitWrite(
      { creation, kind: 'create', symbol, tradeId: randomUUID() },
      { successTitle: 'Planned trade saved to your journal' },
    );
    setRejection(error);
    setIsSaved(error === null);
  });

  return (
    <Screen
      actions={
        <Chip
          icon="swap"
          isSelected
          label={side === 'long' ? 'Long' : 'Short'}
          onPress={switchSide}
          tone={side === 'long' ? 'success' : 'danger'}
        />
      }
      footer={
        <>
          <ErrorNotice error={rejection} />
          <PlanCheckTally hasValidTerms={terms !== null} planCheck={planCheck} />
          <Button
            isDisabled={!terms || !qty || isSizePending}
            isLoading={formState.isSubmitting}
            label="Save planned trade"
            onPress={() => void saveTrade()}
          />
        </>
      }
      subtitle={`${asset?.displaySymbol ?? symbol} · ${setup?.name ?? 'No setup'}`}
      title="Plan a trade"
    >
      {chartStart ? (
        <ChartCard
          drag={drag}
          initialTimeframe={chartStart.timeframe}
          onDrag={setDrag}
          onDrop={dropLine}
          prices={prices}
          symbol={symbol}
        />
      ) : (
        <Notice
          icon="candles"
          message={`There is no chart for ${symbol}. Type your prices below.`}
          tone="muted"
        />
      )}
      <FigureTiles currency={figureCurrency} figures={figures} />
      <PriceFields control={control} drag={drag} sideErrors={sideErrors} />
      <SizeFields
        control={control}
        instrument={instrument}
        isSizeTyped={values.qty !== null}
        onUseRiskRule={() => setValue('qty', null, EDIT_OPTIONS)}
        qtyText={values.qty ?? qty ?? ''}
        riskRuleQty={terms && !planCheck.error ? planCheck.check?.riskRuleQty : null}
      />
      <SetupPicker
        direction={side}
        onChange={(planId) => setValue('setupPlanId', planId, EDIT_OPTIONS)}
        value={values.setupPlanId}
      />
      <PlanChecklist hasValidTerms={terms !== null} planCheck={planCheck} />
      <UnsavedChangesGuard hasChanges={formState.isDirty && !isSaved} />
    </Screen>
  );
}
