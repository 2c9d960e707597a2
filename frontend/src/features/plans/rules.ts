import type { IconName } from '@/constants/icons';
import type {
  ConditionDraft,
  ConditionRule,
  OptionalRule,
  OptionalRuleDraft,
  TemplateKey,
  Topic,
} from '@/services/api/generated';
import { formatCount } from '@/utils/numbers';

/** A rule in the editor. Once `isEdited`, its `sentence` no longer describes its `params`. */
export type Rule = (ConditionRule | OptionalRule) & { isEdited?: true };
export type RuleDraft = ConditionDraft | OptionalRuleDraft;

export const TOPICS: { label: string; value: Topic }[] = [
  { label: 'Entry', value: 'entry' },
  { label: 'Risk', value: 'risk' },
  { label: 'Stop and target', value: 'stopTarget' },
  { label: 'Discipline', value: 'discipline' },
  { label: 'Hours', value: 'hours' },
];

export const TEMPLATE_ICONS: Record<TemplateKey, IconName> = {
  breakout: 'bolt',
  trendFollowing: 'performance',
  trendReversal: 'undo',
};

export function convertToDraft(rule: Rule): RuleDraft {
  return rule.topic === 'entry'
    ? { enabled: rule.enabled, key: rule.key, params: rule.params }
    : { enabled: rule.enabled, key: rule.key, params: rule.params };
}

export function listEnabledConditions(rules: Rule[]): Rule[] {
  return rules.filter((rule) => rule.enabled && rule.topic === 'entry');
}

export function describeRuleCount(rules: Rule[]): string {
  return `${formatCount(rules.filter((rule) => rule.enabled).length, 'rule')} on`;
}

export function hasPercentLimit(rules: Rule[]): boolean {
  return rules.some((rule) => rule.enabled && rule.topic !== 'entry' && rule.params.unit === 'percent');
}
