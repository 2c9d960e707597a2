import type { Tone } from '@/constants/theme';
import { STORE_NAMES } from '@/features/billing/stores';
import type { Subscription } from '@/services/api/generated';
import { formatDate, getLocalDate } from '@/utils/dates';

/** `isSuspended` marks a subscription that gives no access but still exists, so it must not be bought again. */
type SubscriptionStatus = { detail: string; isSuspended?: boolean; label: string; tone: Tone };

export function describeSubscription(subscription: Subscription, timezone: string): SubscriptionStatus {
  const { expiresAt, status, store, willRenew } = subscription;
  const date = expiresAt ? formatDate(getLocalDate(expiresAt, timezone)) : '';
  const storeName = STORE_NAMES[store];

  switch (status) {
    case 'active':
      return willRenew
        ? { detail: `Renews on ${date}`, label: 'Active', tone: 'accent' }
        : { detail: `You keep Pro until ${date}`, label: 'Cancelled', tone: 'muted' };
    case 'grace':
      return {
        detail: `Update your payment method in ${storeName} by ${date} to keep Pro.`,
        label: 'Payment failed',
        tone: 'warning',
      };
    case 'onHold':
      return {
        detail: `A payment failed. Update your payment method in ${storeName} to get Pro back.`,
        isSuspended: true,
        label: 'On hold',
        tone: 'warning',
      };
    case 'paused':
      return {
        detail: `Pro is paused. Resume it in ${storeName}.`,
        isSuspended: true,
        label: 'Paused',
        tone: 'muted',
      };
    case 'pending':
    case 'unverified':
      return {
        detail: `Pro starts once ${storeName} confirms your payment.`,
        isSuspended: true,
        label: 'Waiting',
        tone: 'accent',
      };
    default:
      return { detail: 'Your history is kept, and returns with Pro.', label: 'Ended', tone: 'muted' };
  }
}
