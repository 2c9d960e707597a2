/** Two POST routes only compute, so they are declared as queries: cached by argument, newest reply wins. */
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import {
  api,
  type RuleSentence,
  type RuleSentenceRequest,
  type RuleTest,
  type RuleTestRequest,
  type Side,
} from '@/services/api/generated';

import { convertToDraft, type Rule } from './rules';

export const ruleApi = api.injectEndpoints({
  endpoints: (build) => ({
    readRuleSentence: build.query<RuleSentence, RuleSentenceRequest>({
      providesTags: ['account'],
      query: (body) => ({ body, method: 'POST', url: '/rules/sentence' }),
    }),
    readRuleTest: build.query<RuleTest, RuleTestRequest>({
      providesTags: ['trades'],
      query: (body) => ({ body, method: 'POST', url: '/rules/test' }),
    }),
  }),
});

export function useRuleSentence(rule: Rule): string {
  const settledRule = useDebouncedValue(rule, 120);
  const { data, error } = ruleApi.useReadRuleSentenceQuery(
    { rule: { ...convertToDraft(settledRule), enabled: true } },
    { skip: !settledRule.isEdited },
  );
  if (!rule.isEdited) return rule.sentence;
  return error ? 'Edited, and not saved yet' : (data?.sentence ?? rule.sentence);
}

export function useRuleTest(rule: Rule, direction: Side) {
  const settledRule = useDebouncedValue(rule, 350);
  const { data, error, isFetching, refetch } = ruleApi.useReadRuleTestQuery({
    direction,
    rule: { ...convertToDraft(settledRule), enabled: true },
  });
  return {
    // After a failure, `data` would be the result for earlier parameters.
    query: { data: error ? undefined : data, error, refetch },
    isOutdated: isFetching || settledRule.params !== rule.params,
  };
}
