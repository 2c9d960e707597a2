import type { IconName } from '@/constants/icons';
import type { Account, TierLimits } from '@/services/api/generated';
import { formatInstant } from '@/utils/dates';
import type { PaywallReason } from '@/utils/navigation';
import { formatCount } from '@/utils/numbers';

/** `limit` states the limit that the user has met. */
type Heading = { limit?: string; title: string };
export type Benefit = { detail: string; icon: IconName; reasons: PaywallReason[]; title: string };

export function getHeading(reason: PaywallReason | undefined, account: Account): Heading {
  const { credits, limits, tier, timezone } = account;
  const reportsLeft = `${formatCount(credits.total, 'report')} left`;
  if (tier === 'pro') return { limit: reportsLeft, title: 'Add more reports' };

  switch (reason) {
    case 'reports':
      return {
        limit:
          credits.total === 0 && credits.nextWeeklyGrantAt
            ? `Next free report on ${formatInstant(credits.nextWeeklyGrantAt, 'EEEE', timezone)}`
            : reportsLeft,
        title: 'Keep going with\nEvenkeel Pro',
      };
    case 'scans':
      return {
        limit: `Free has ${limits.dailyScanCount} scan a day and ${limits.visibleMatchCount} matches`,
        title: 'See every match with\nEvenkeel Pro',
      };
    case 'history':
      return {
        limit: `Free shows your latest ${limits.visibleClosedTradeCount} trades`,
        title: 'See every trade with\nEvenkeel Pro',
      };
    case 'performance':
      return { limit: 'Free covers today and this week', title: 'Look further back with\nEvenkeel Pro' };
    case 'connections':
      return {
        limit: `Free has ${limits.connectionCount} broker, synced when you ask`,
        title: 'Add your brokers with\nEvenkeel Pro',
      };
    case 'watchlist':
      return { limit: `Free watches ${limits.watchlistSize} assets`, title: 'Watch more with\nEvenkeel Pro' };
    case 'alerts':
      return { limit: 'Alerts are part of Pro', title: 'Get alerts with\nEvenkeel Pro' };
    case 'review':
      return { limit: 'Reviews are part of Pro', title: 'Find your habits with\nEvenkeel Pro' };
    case 'entryConditions':
      return { limit: 'Pro checks indicator rules on trades', title: 'Check every entry with\nEvenkeel Pro' };
    default:
      return { title: 'Get more with\nEvenkeel Pro' };
  }
}

/** Returns the main benefits, led by the one that lifts the limit named by `reason`. */
export function listBenefits(reason: PaywallReason | undefined, proLimits: TierLimits): Benefit[] {
  const benefits: Benefit[] = [
    {
      detail: 'Unused ones carry over',
      icon: 'analyse',
      reasons: ['reports'],
      title: `${proLimits.monthlyReportCount} reports a month`,
    },
    { detail: 'Every match, long and short', icon: 'scanner', reasons: ['scans'], title: 'Unlimited scans' },
    {
      detail: 'Synced every 15 minutes',
      icon: 'link',
      reasons: ['connections', 'history'],
      title: `${proLimits.connectionCount} brokers, full history`,
    },
    {
      detail: 'Price, earnings and rules, in the app and by email',
      icon: 'bell',
      reasons: ['alerts'],
      title: 'Alerts and morning briefing',
    },
    {
      detail: 'Strengths and 3 focus points',
      icon: 'award',
      reasons: ['review'],
      title: 'Reviews of your trading',
    },
  ];
  const extraBenefits: Benefit[] = [
    {
      detail: 'Any month, year or range of dates',
      icon: 'performance',
      reasons: ['performance'],
      title: 'Performance over all time',
    },
    {
      detail: 'Follow every asset you trade',
      icon: 'star',
      reasons: ['watchlist'],
      title: 'Unlimited watchlist',
    },
    {
      detail: 'Judged on the bars at your entry',
      icon: 'plan',
      reasons: ['entryConditions'],
      title: 'Indicator rules on every trade',
    },
  ];
  const lead = [...benefits, ...extraBenefits].filter(({ reasons }) => reason && reasons.includes(reason));
  return [...new Set([...lead, ...benefits])];
}
