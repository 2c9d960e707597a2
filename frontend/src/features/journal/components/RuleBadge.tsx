import { Badge } from '@/components/ui/Badge';
import type { JournalTrade } from '@/services/api/generated';
import { formatCount } from '@/utils/numbers';

type RuleBadgeProps = { trade: JournalTrade };

export function RuleBadge({ trade: { brokenRuleCount, followedRuleCount } }: RuleBadgeProps) {
  if (brokenRuleCount > 0) {
    return <Badge hasDot={false} label={`Broke ${formatCount(brokenRuleCount, 'rule')}`} tone="danger" />;
  }
  if (followedRuleCount === 0) return null;
  return <Badge hasDot={false} label={`${followedRuleCount} of ${formatCount(followedRuleCount, 'rule')}`} />;
}
