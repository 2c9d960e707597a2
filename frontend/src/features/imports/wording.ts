import type { ColumnRole, DateOrder, ImportDetail, SkipReason } from '@/services/api/generated';
import { getLocalDate, formatDateRange } from '@/utils/dates';
import { formatCount } from '@/utils/numbers';

export const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
};

export const SKIP_REASON_LABELS: Record<SkipReason, string> = {
  accountFee: 'Account fees and taxes',
  cancelled: 'Fills the broker reversed',
  corporateAction: 'Mergers and other share changes',
  currencyConversion: 'Currency conversions',
  dividend: 'Dividends and income',
  duplicateId: 'Rows listed twice',
  interest: 'Interest',
  notFilled: 'Orders that didn’t fill',
  other: 'Other activity',
  repeatsFill: 'Details of fills already counted',
  transfer: 'Transfers',
};

export const COLUMN_ROLE_LABELS: Record<ColumnRole, string> = {
  account: 'Account',
  commission: 'Commission',
  currency: 'Currency',
  date: 'Date',
  exitDate: 'Exit date',
  exitPrice: 'Exit price',
  exitTime: 'Exit time',
  fees: 'Fees',
  id: 'Trade ID',
  multiplier: 'Point value',
  pnl: 'Profit or loss',
  price: 'Price',
  quantity: 'Quantity',
  side: 'Buy or sell',
  stop: 'Stop',
  swap: 'Swap',
  symbol: 'Symbol',
  target: 'Target',
  time: 'Time',
};

/** Returns "212 rows · 1 – 31 Dec". */
export function describeContents({ answers, endAt, rowCount, startAt }: ImportDetail): string {
  const rows = formatCount(rowCount, 'row');
  if (!startAt || !endAt) return rows;
  const { timezone } = answers;
  return `${rows} · ${formatDateRange(getLocalDate(startAt, timezone), getLocalDate(endAt, timezone))}`;
}
