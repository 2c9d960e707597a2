/** Formats figures in decimal arithmetic, so that a decimal string from the server loses no digit. */
import { Big } from 'big.js';

type Amount = string | number;
type SignOptions = { isSigned?: boolean };

export const NO_VALUE = '—';

const MINUS_SIGN = '−';
const CURRENCY_SYMBOLS: Record<string, string> = { EUR: '€', GBP: '£', INR: '₹', JPY: '¥', USD: '$' };
const CURRENCY_DECIMALS: Record<string, number> = { BNB: 6, BTC: 8, ETH: 6, JPY: 0, KRW: 0 };

/** Returns the sign and the grouped digits of `value`. Without `decimals` it keeps every digit. */
function splitNumber(
  value: Amount,
  decimals: number | undefined,
  isSigned = false,
): [sign: string, digits: string] {
  const rounded = decimals === undefined ? Big(value) : Big(value).round(decimals, Big.roundHalfUp);
  const [integer = '', fraction] = rounded.abs().toFixed(decimals).split('.');
  const digits = integer.replace(/\B(?=(\d{3})+$)/g, ',') + (fraction ? `.${fraction}` : '');
  if (rounded.lt(0)) return [MINUS_SIGN, digits];
  return [isSigned && rounded.gt(0) ? '+' : '', digits];
}

export function formatNumber(
  value: Amount,
  { decimals, isSigned }: SignOptions & { decimals?: number } = {},
): string {
  return splitNumber(value, decimals, isSigned).join('');
}

/** Without `decimals`, shows at least 2 decimals and up to 8 significant digits. */
export function formatPrice(value: Amount, decimals?: number): string {
  const significantFraction = Big(value).prec(8).toFixed().split('.')[1] ?? '';
  return formatNumber(value, { decimals: decimals ?? Math.max(2, significantFraction.length) });
}

/** `isWhole` drops the cents of a currency that has them. */
export function formatMoney(
  value: Amount,
  currency: string,
  { isSigned, isWhole }: SignOptions & { isWhole?: boolean } = {},
): string {
  const decimals = CURRENCY_DECIMALS[currency] ?? (isWhole ? 0 : 2);
  const [sign, digits] = splitNumber(value, decimals, isSigned);
  const symbol = CURRENCY_SYMBOLS[currency];
  return symbol ? `${sign}${symbol}${digits}` : `${sign}${digits} ${currency}`;
}

/** `percent` is in percent: 2.14 gives "2.14%". */
export function formatPercent(
  percent: Amount,
  { decimals = 2, isSigned }: SignOptions & { decimals?: number } = {},
): string {
  return `${formatNumber(percent, { decimals, isSigned })}%`;
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Inserts a word joiner after the sign of each amount in `sentence`, where a line could otherwise break. */
export function joinSignsToAmounts(sentence: string): string {
  return sentence.replace(/[+−](?=[$€£₹¥])/g, '$&\u2060');
}

export function getSignTone(value: Amount): 'success' | 'danger' | 'muted' {
  if (Big(value).eq(0)) return 'muted';
  return Big(value).gt(0) ? 'success' : 'danger';
}

/** Returns typed text as a decimal string, or null. One point or one comma is the decimal separator. */
export function parseDecimal(text: string): string | null {
  const normalized = text.trim().replace(MINUS_SIGN, '-').replace(',', '.');
  if (!/^-?(\d+\.?\d*|\.\d+)$/.test(normalized)) return null;
  return normalized.replace(/^(?<sign>-?)\./, '$<sign>0.').replace(/\.$/, '');
}
