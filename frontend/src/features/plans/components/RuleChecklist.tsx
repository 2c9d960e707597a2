import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { AccountSizePrompt } from '@/features/plans/components/AccountSizePrompt';
import type { RuleResult } from '@/services/api/generated';

const STATES = {
  broken: { color: 'danger', icon: 'closeCircle', label: 'Broken', order: 0 },
  followed: { color: 'success', icon: 'checkCircle', label: 'Followed', order: 1 },
  open: { color: 'muted', icon: 'pending', label: 'Open', order: 2 },
} as const;

type RuleChecklistProps = { results: RuleResult[] };

/** Each rule with its state and evidence, the broken ones first. */
export function RuleChecklist({ results }: RuleChecklistProps) {
  if (results.length === 0) return null;
  const sortedResults = [...results].sort((a, b) => STATES[a.state].order - STATES[b.state].order);
  return (
    <>
      <ListCard>
        {sortedResults.map(({ detail, ruleId, sentence, state }) => (
          <View accessible aria-label={`${STATES[state].label}: ${sentence}. ${detail}`} key={ruleId}>
            <ListRow
              leading={<Icon color={STATES[state].color} name={STATES[state].icon} size={22} />}
              subtitle={detail}
              title={sentence}
            />
          </View>
        ))}
      </ListCard>
      {results.some(({ reason }) => reason === 'noAccountSize') && <AccountSizePrompt />}
    </>
  );
}
