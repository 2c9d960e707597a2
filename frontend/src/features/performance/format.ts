import { Big } from 'big.js';

import type { Performance } from '@/services/api/generated';
import { formatDate, formatDateRange } from '@/utils/dates';
import { formatMoney, formatNumber, formatPercent, NO_VALUE } from '@/utils/numbers';

// Cents are dropped from this amount on, where they would crowd a tile.
const MIN_WHOLE_AMOUNT = 10_000;

export function formatAmount(value: string, currency: string, isSigned = true): string {
  return formatMoney(value, currency, { isSigned, isWhole: Big(value).abs().gte(MIN_WHOLE_AMOUNT) });
}

/** Fits a calendar cell: "+520", "−1.2K". */
export function formatCompactAmount(value: string): string {
  const amount = Number(value);
  const [divisor, suffix] = (
    [
      [1e9, 'B'],
      [1e6, 'M'],
      [1e3, 'K'],
    ] as const
  ).find(([limit]) => Math.abs(amount) >= limit * 0.9995) ?? [1, ''];
  const scaled = amount / divisor;
  const decimals = Math.abs(scaled) >= 9.95 ? 0 : Math.abs(scaled) >= 1 || suffix ? 1 : 2;
  return formatNumber(scaled, { decimals, isSigned: true }) + suffix;
}

export function formatShare(fraction: number | null): string {
  return fraction === null ? NO_VALUE : formatPercent(fraction * 100, { decimals: 0 });
}

export function formatProfitFactor({
  profitFactor,
  winCount,
}: Pick<Performance, 'profitFactor' | 'winCount'>): string {
  if (profitFactor !== null) return formatNumber(profitFactor, { decimals: 2 });
  return winCount > 0 ? '∞' : NO_VALUE;
}

export function formatPeriod({ firstDay, lastDay }: Pick<Performance, 'firstDay' | 'lastDay'>): string {
  return firstDay === lastDay
    ? formatDate(firstDay, { hasWeekday: true })
    : formatDateRange(firstDay, lastDay);
}
