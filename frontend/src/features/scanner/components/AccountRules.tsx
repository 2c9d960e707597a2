import { useState } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { RuleChecklist } from '@/features/plans/components/RuleChecklist';
import { describeStateCounts } from '@/features/shared/ruleStates';
import type { RuleResult } from '@/services/api/generated';

type AccountRulesProps = { results: RuleResult[] };

/** The rules that are the same for every asset. Broken ones always show; the others fold into one row. */
export function AccountRules({ results }: AccountRulesProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const foldedResults = results.filter(({ state }) => state !== 'broken');
  return (
    <>
      <RuleChecklist results={results.filter(({ state }) => state === 'broken')} />
      {foldedResults.length > 0 && (
        <ListCard>
          <ListRow
            onPress={() => setIsExpanded(!isExpanded)}
            title="Limits and hours"
            trailing={<Icon color="muted" name={isExpanded ? 'chevronUp' : 'chevronDown'} size={18} />}
            subtitle={describeStateCounts(foldedResults)}
          />
        </ListCard>
      )}
      {isExpanded && <RuleChecklist results={foldedResults} />}
    </>
  );
}
