/** The planner's form, and the three figures that the app computes itself so that they follow a drag. */
import { Big } from 'big.js';
import { z } from 'zod';

import type { PlannerInstrument, Side, TradingPlan } from '@/services/api/generated';
import { decimalSchema, positiveDecimalSchema } from '@/utils/validation';

const INITIAL_STOP_ATR_COUNT = 2;
const INITIAL_REWARD_RISK = 2;
// Keeps a short trade's first target above 0.
const MAX_INITIAL_STOP_FRACTION = 0.25;

export const PRICE_NAMES = ['entry', 'stop', 'target'] as const;
export type PriceName = (typeof PRICE_NAMES)[number];
export type Prices<Value = string> = Record<PriceName, Value>;

export const PRICE_STYLES = {
  entry: { label: 'Entry', tone: 'accent' },
  stop: { label: 'Stop', tone: 'danger' },
  target: { label: 'Target', tone: 'success' },
} as const;

export const pricesSchema = z.object({
  entry: positiveDecimalSchema,
  stop: positiveDecimalSchema,
  target: positiveDecimalSchema,
});

export const termsSchema = pricesSchema.extend({
  fees: z
    .string()
    .transform((text) => text.trim() || '0')
    .pipe(decimalSchema.refine((value) => Number(value) >= 0, 'Enter 0 or more.')),
  /** Null while the size follows the risk rule. */
  qty: positiveDecimalSchema.nullable(),
  setupPlanId: z.string().nullable(),
  side: z.enum(['long', 'short']),
});

export type TermsInput = z.input<typeof termsSchema>;
export type Terms = z.output<typeof termsSchema>;
export type Figures = { possibleProfit: string; rewardRisk: number; totalRisk: string };

export function findSideErrors(side: Side, { entry, stop, target }: Prices): Partial<Prices> {
  const sign = side === 'long' ? 1 : -1;
  const [lossSide, profitSide] = side === 'long' ? ['below', 'above'] : ['above', 'below'];
  return {
    ...(Big(entry).cmp(stop) !== sign && { stop: `Must be ${lossSide} entry.` }),
    ...(Big(target).cmp(entry) !== sign && { target: `Must be ${profitSide} entry.` }),
  };
}

export function hasValidSides(side: Side, prices: Prices): boolean {
  return Object.keys(findSideErrors(side, prices)).length === 0;
}

/** Returns null when the stop or the target is on the wrong side. */
export function computeFigures(
  terms: Prices & { fees: string; qty: string; side: Side },
  { figureRate, multiplier }: PlannerInstrument,
): Figures | null {
  if (!hasValidSides(terms.side, terms)) return null;
  const stopDistance = Big(terms.entry).minus(terms.stop).abs();
  const targetDistance = Big(terms.target).minus(terms.entry).abs();
  const pointValue = Big(terms.qty).times(multiplier);
  return {
    possibleProfit: targetDistance.times(pointValue).minus(terms.fees).times(figureRate).toFixed(),
    rewardRisk: targetDistance.div(stopDistance).toNumber(),
    totalRisk: stopDistance.times(pointValue).plus(terms.fees).times(figureRate).toFixed(),
  };
}

/** Spreads the lines around the last price, as a start for dragging. Without a chart the fields are empty. */
export function getInitialPrices(side: Side, { asset, chartStart }: PlannerInstrument): Prices {
  if (!asset || !chartStart) return { entry: '', stop: '', target: '' };
  const decimals = asset.pricePrecision;
  const distance = Math.min(
    INITIAL_STOP_ATR_COUNT * chartStart.atr,
    MAX_INITIAL_STOP_FRACTION * chartStart.price,
  );
  const entry = Big(chartStart.price).round(decimals);
  const risk = Big(Math.max(distance, 10 ** -decimals))
    .round(decimals)
    .times(side === 'long' ? 1 : -1);
  return {
    entry: entry.toFixed(decimals),
    stop: entry.minus(risk).toFixed(decimals),
    target: entry.plus(risk.times(INITIAL_REWARD_RISK)).toFixed(decimals),
  };
}

/** Returns the id of `plan` if it is for `side`, or else of a plan from the same template that is. */
export function findPlanIdForSide(
  plans: readonly TradingPlan[],
  plan: TradingPlan | undefined,
  side: Side,
): string | null {
  if (plan?.direction === side) return plan.id;
  return (
    plans.find(({ direction, template }) => template === plan?.template && direction === side)?.id ?? null
  );
}

/** Returns the stop and the target at the same distances on the other side of the entry. */
export function mirrorPrices({ entry, stop, target }: Prices): Prices {
  const mirror = (price: string) => Big(entry).times(2).minus(price).toFixed();
  return { entry, stop: mirror(stop), target: mirror(target) };
}
