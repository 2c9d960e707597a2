import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Text } from '@/components/ui/Text';
import { Spacing } from '@/constants/theme';
import type { usePlanCheck } from '@/features/planner/usePlanCheck';
import { RuleChecklist } from '@/features/plans/components/RuleChecklist';
import { QueryView } from '@/features/shared/QueryView';
import { describeStateCounts } from '@/features/shared/ruleStates';

type PlanChecklistProps = { hasValidTerms: boolean; planCheck: ReturnType<typeof usePlanCheck> };

export function PlanChecklist({ hasValidTerms, planCheck }: PlanChecklistProps) {
  const { check, error, isCurrent, refetch } = planCheck;
  // After a failure, `check` would be the result for earlier prices.
  const query = { data: error ? undefined : check, error, refetch };
  return (
    <>
      <SectionHeader title="Plan check" />
      {hasValidTerms ? (
        <QueryView isCompact query={query} skeleton={<SkeletonRows rowCount={3} />}>
          {({ ruleResults }) =>
            ruleResults.length > 0 ? (
              <View aria-busy={!isCurrent} style={[styles.results, !isCurrent && styles.outdated]}>
                <RuleChecklist results={ruleResults} />
              </View>
            ) : (
              <Notice
                action={{ label: 'Create a plan', onPress: () => router.push('/plans/new') }}
                message="There are no rules to check this trade against."
              />
            )
          }
        </QueryView>
      ) : (
        <Notice message="Your rules are checked once the prices and the size are valid." tone="muted" />
      )}
    </>
  );
}

/** The outcome in one line, for beside the save button: the checklist itself is below the fold. */
export function PlanCheckTally({
  hasValidTerms,
  planCheck: { check, error, isCurrent },
}: PlanChecklistProps) {
  if (!hasValidTerms || error || !check?.ruleResults.length) return null;
  const hasBrokenRule = check.ruleResults.some(({ state }) => state === 'broken');
  return (
    <Row gap="xs" style={[styles.tally, !isCurrent && styles.outdated]}>
      <Icon
        color={hasBrokenRule ? 'danger' : 'success'}
        name={hasBrokenRule ? 'closeCircle' : 'checkCircle'}
        size={16}
      />
      <Text variant="captionStrong">Your rules: {describeStateCounts(check.ruleResults)}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  outdated: { opacity: 0.6 },
  results: { gap: Spacing.md },
  tally: { justifyContent: 'center' },
});
