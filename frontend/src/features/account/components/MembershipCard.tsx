import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MetricGrid } from '@/components/ui/MetricGrid';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { formatDate, getLocalDate } from '@/utils/dates';
import { openPaywall } from '@/utils/navigation';
import { formatNumber } from '@/utils/numbers';

export function MembershipCard() {
  const { credits, tier, timezone } = useAccount();
  const isPro = tier === 'pro';
  const kinds = [
    { count: credits.weekly, isShown: !isPro, label: 'Weekly' },
    { count: credits.monthly, isShown: isPro, label: 'Monthly' },
    { count: credits.pack, isShown: true, label: 'Packs' },
    { count: credits.referral, isShown: true, label: 'Invites' },
  ];

  return (
    <Card leadTone="analysis">
      <Row isSpread>
        <Text color="muted">
          <Text variant="hero">{formatNumber(credits.total)}</Text>{' '}
          {credits.total === 1 ? 'report' : 'reports'} left
        </Text>
        <Badge label={isPro ? 'Pro' : 'Free'} tone={isPro ? 'accent' : 'muted'} />
      </Row>
      <MetricGrid
        metrics={kinds.map(
          ({ count, isShown, label }) => (isShown || count > 0) && { label, value: formatNumber(count) },
        )}
      />
      {credits.nextWeeklyGrantAt && (
        <Text color="muted" variant="caption">
          Next free report on{' '}
          {formatDate(getLocalDate(credits.nextWeeklyGrantAt, timezone), { hasWeekday: true })}
        </Text>
      )}
      <Button
        label={isPro ? 'Buy more reports' : 'Get Pro or a report pack'}
        onPress={openPaywall}
        variant={isPro ? 'secondary' : 'primary'}
      />
    </Card>
  );
}
