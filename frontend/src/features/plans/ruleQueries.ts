import { convertToDraft, type Rule } from '@/features/plans/rules';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { type Side, useGetRuleSentenceQuery, useRunRuleTestQuery } from '@/services/api/generated';

export function useRuleSentence(rule: Rule): string {
  const settledRule = useDebouncedValue(rule, 120);
  const { data, error } = useGetRuleSentenceQuery(
    { ruleSentenceRequest: { rule: { ...convertToDraft(settledRule), enabled: true } } },
    { skip: !settledRule.isEdited },
  );
  if (!rule.isEdited) return rule.sentence;
  return error ? 'Edited, and not saved yet' : (data?.sentence ?? rule.sentence);
}

export function useRuleTest(rule: Rule, direction: Side) {
  const settledRule = useDebouncedValue(rule, 350);
  const { data, error, isFetching, refetch } = useRunRuleTestQuery({
    ruleTestRequest: { direction, rule: { ...convertToDraft(settledRule), enabled: true } },
  });
  return {
    // After a failure, `data` would be the result for earlier parameters.
    query: { data: error ? undefined : data, error, refetch },
    isOutdated: isFetching || settledRule.params !== rule.params,
  };
}
