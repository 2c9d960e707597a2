import { useState } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { RuleChecklist } from '@/features/plans/components/RuleChecklist';
import type { RuleResult } from '@/services/api/generated';

type AccountRulesProps = { results: RuleResult[] };

/** The rules that are the same for every asset. Broken ones always show; the others fold into one row. */
export function AccountRules({ results }: AccountRulesProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (results.length === 0) return null;
  const counts = (['broken', 'followed', 'open'] as const)
    .map((state) => ({ count: results.filter((result) => result.state === state).length, state }))
    .filter(({ count }) => count > 0);
  return (
    <>
      <ListCard>
        <ListRow
          onPress={() => setIsExpanded(!isExpanded)}
          subtitle={counts.map(({ count, state }) => `${count} ${state}`).join(' · ')}
          title="Your limits and hours"
          trailing={<Icon color="muted" name={isExpanded ? 'chevronUp' : 'chevronDown'} size={18} />}
        />
      </ListCard>
      <RuleChecklist results={isExpanded ? results : results.filter(({ state }) => state === 'broken')} />
    </>
  );
}
