import { Big } from 'big.js';

import type { Tone } from '@/constants/theme';
import { getErrorMessage } from '@/services/api/errors';
import type { InstrumentKind, JournalTrade, Side, TradeTag } from '@/services/api/generated';
import type { ApiError } from '@/services/api/transport';
import { formatDate, formatDateTime, getLocalDate } from '@/utils/dates';
import { formatNumber, formatPrice } from '@/utils/numbers';

// A price with more significant digits than this is a computed average, not one that was typed or reported.
const MAX_EXACT_DIGIT_COUNT = 15;

export const SIDE_LABELS: Record<Side, string> = { long: 'Long', short: 'Short' };

export const TAGS: Record<TradeTag, { label: string; tone: Tone }> = {
  asPlanned: { label: 'As planned', tone: 'success' },
  spontaneous: { label: 'Spontaneous', tone: 'accent' },
  fomo: { label: 'FOMO', tone: 'warning' },
  revenge: { label: 'Revenge', tone: 'danger' },
};

export const KIND_LABELS: Record<InstrumentKind, string> = {
  equity: 'Stock or ETF',
  option: 'Option',
  future: 'Futures',
  forex: 'Forex',
  cfd: 'CFD',
  cryptoSpot: 'Crypto',
  perpetual: 'Crypto perpetual',
};

const FIELD_PROBLEMS: Record<string, string> = {
  closedAt: 'The exit must come after the entry, and not in the future.',
  executedAt: 'This must come after the last fill, and not in the future.',
  initialStop: 'The first stop must be on the losing side of your entry.',
  multiplier: 'Enter what one point is worth per contract.',
  openedAt: 'The entry can’t be in the future.',
  qty: 'Check the size. You can’t close more than is open.',
  stop: 'The first stop must be on the losing side of your entry.',
  target: 'The target must be on the winning side of your entry.',
};

/** Words the server's refusal of a write by its first field, where that has a wording. */
export function describeRejection(rejection: ApiError): string {
  return FIELD_PROBLEMS[Object.keys(rejection.fields)[0] ?? ''] ?? getErrorMessage(rejection);
}

/** Shows every digit of an exact price, and at least the asset's usual decimals. */
export function formatTradePrice(price: string, precision: number | null = null): string {
  const { c: digits, e: exponent } = Big(price);
  if (digits.length > MAX_EXACT_DIGIT_COUNT)
    return formatPrice(price, precision === null ? undefined : precision + 1);
  return formatPrice(price, Math.max(digits.length - 1 - exponent, Math.min(precision ?? 2, 4)));
}

export function formatQty(qty: string, { isQtyInLots }: Pick<JournalTrade, 'isQtyInLots'>): string {
  const text = formatNumber(Big(qty).prec(MAX_EXACT_DIGIT_COUNT).toFixed());
  return isQtyInLots ? `${text} ${Big(qty).eq(1) ? 'lot' : 'lots'}` : text;
}

export function formatRMultiple(rMultiple: string): string {
  return `${formatNumber(rMultiple, { decimals: 1, isSigned: true })}R`;
}

export function formatTradeTime(time: string, { hasTimeOfDay }: JournalTrade, timezone: string): string {
  return hasTimeOfDay ? formatDateTime(time, timezone) : formatDate(getLocalDate(time, timezone));
}
