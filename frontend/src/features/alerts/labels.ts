import { Big } from 'big.js';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import type { AlertSummary, AlertType } from '@/services/api/generated';
import { formatDate, formatDateTime } from '@/utils/dates';
import { formatPrice } from '@/utils/numbers';

export const ALERT_TYPES: Record<AlertType, { icon: IconName; label: string; tone: Tone }> = {
  briefing: { icon: 'sunrise', label: 'Morning briefing', tone: 'accent' },
  earnings: { icon: 'calendar', label: 'Earnings', tone: 'accent' },
  price: { icon: 'bell', label: 'Price', tone: 'accent' },
  rule: { icon: 'shield', label: 'Rule alert', tone: 'warning' },
  weeklyReview: { icon: 'award', label: 'Weekly review', tone: 'analysis' },
};

/** Shows the asset's decimals, and more if `threshold` has them. */
export function formatThreshold(threshold: number, pricePrecision: number): string {
  const decimalCount = Big(threshold).toFixed().split('.')[1]?.length ?? 0;
  return formatPrice(threshold, Math.max(pricePrecision, decimalCount));
}

export function getAlertTitle({ asset, direction, threshold, type }: AlertSummary): string {
  if (!asset) return ALERT_TYPES[type].label;
  if (threshold === null) return `${asset.displaySymbol} earnings`;
  return `${asset.displaySymbol} ${direction} ${formatThreshold(threshold, asset.pricePrecision)}`;
}

export function describeAlert(alert: AlertSummary, timezone: string): string {
  const { active, isAwaitingReturn, lastFiredAt, localTime, nextEarningsDate, type } = alert;
  switch (type) {
    case 'rule':
      return 'A broken rule, or 80% of a loss limit';
    case 'briefing':
      return `Every day at ${localTime}`;
    case 'weeklyReview':
      return `Mondays at ${localTime}`;
    case 'earnings':
      return nextEarningsDate
        ? `The day before ${formatDate(nextEarningsDate)}, at ${localTime}`
        : 'No date announced yet';
    case 'price':
      if (!active) return lastFiredAt ? `Last sent ${formatDateTime(lastFiredAt, timezone)}` : 'Off';
      return isAwaitingReturn
        ? 'Already there. Waits for the next crossing'
        : 'Once, when the price gets there';
  }
}
