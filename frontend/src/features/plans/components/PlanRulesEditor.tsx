import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { ListCard } from '@/components/ui/ListCard';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { Spacing } from '@/constants/theme';
import { AccountSizePrompt } from '@/features/plans/components/AccountSizePrompt';
import { RuleForm } from '@/features/plans/components/RuleForm';
import { RuleRow } from '@/features/plans/components/RuleRow';
import { RuleTestPanel } from '@/features/plans/components/RuleTestPanel';
import { NEW_CONDITION } from '@/features/plans/conditionForm';
import { hasPercentLimit, type Rule, TOPICS } from '@/features/plans/rules';
import { useAccount } from '@/hooks/useAccount';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { type Side, type Topic, useGetRuleCatalogQuery } from '@/services/api/generated';
import { openPaywall } from '@/utils/navigation';

type PlanRulesEditorProps = {
  direction: Side;
  initialTopic?: Topic;
  onChange: (rules: Rule[]) => void;
  /** While it is false, a field shows an error and `rules` must not be saved. */
  onValidityChange: (isValid: boolean) => void;
  rules: Rule[];
};

/** Edits a plan's rules by topic. One rule at a time is expanded to its form and its test result. */
export function PlanRulesEditor({
  direction,
  initialTopic = 'entry',
  onChange,
  onValidityChange,
  rules,
}: PlanRulesEditorProps) {
  const { limits } = useAccount();
  const catalog = useCachedQuery(useGetRuleCatalogQuery());
  const findFirstRuleId = (topic: Topic) =>
    topic === 'entry' ? undefined : rules.find((rule) => rule.topic === topic)?.id;
  const [topic, setTopic] = useState(initialTopic);
  const [expandedId, setExpandedId] = useState(() => findFirstRuleId(initialTopic));
  // An invalid form stays expanded until it is corrected, so that no half-typed value is kept.
  const [isValid, setIsValid] = useState(true);

  const topicRules = rules.filter((rule) => rule.topic === topic);
  const expandedRule = topicRules.find(({ id }) => id === expandedId);
  const splitIndex = expandedRule ? topicRules.indexOf(expandedRule) : topicRules.length;
  const canAddCondition = topicRules.length < (catalog.data?.maxConditionCount ?? 0);

  function changeValidity(newIsValid: boolean) {
    setIsValid(newIsValid);
    onValidityChange(newIsValid);
  }

  function replaceRule(rule: Rule) {
    onChange(rules.map((other) => (other.id === rule.id ? rule : other)));
  }

  function editRule(rule: Rule | null) {
    changeValidity(rule !== null);
    if (rule) replaceRule(rule);
  }

  function selectTopic(newTopic: Topic) {
    setTopic(newTopic);
    setExpandedId(findFirstRuleId(newTopic));
  }

  function addCondition() {
    const id = randomUUID();
    const condition: Rule = {
      enabled: true,
      id,
      isEdited: true,
      key: 'entryCondition',
      params: NEW_CONDITION,
      sentence: 'New condition',
      topic: 'entry',
    };
    onChange([...topicRules, condition, ...rules.filter((rule) => rule.topic !== 'entry')]);
    setExpandedId(id);
  }

  function removeCondition(id: string) {
    changeValidity(true);
    onChange(rules.filter((rule) => rule.id !== id));
  }

  const renderRow = (rule: Rule) => (
    <RuleRow
      isExpanded={rule === expandedRule}
      isLocked={!isValid}
      key={rule.id}
      onPress={() => isValid && setExpandedId(rule === expandedRule ? undefined : rule.id)}
      onToggle={(enabled) => replaceRule({ ...rule, enabled })}
      rule={rule}
    />
  );
  const renderList = (items: Rule[]) => items.length > 0 && <ListCard>{items.map(renderRow)}</ListCard>;

  return (
    <>
      <ChipRow>
        {TOPICS.map(({ label, value }) => (
          <Chip
            isDisabled={!isValid}
            isSelected={value === topic}
            key={value}
            label={label}
            onPress={() => selectTopic(value)}
          />
        ))}
      </ChipRow>
      {topic === 'risk' && hasPercentLimit(rules) && <AccountSizePrompt />}
      {topic === 'entry' && (
        <Text color="muted" variant="caption">
          {topicRules.length > 0
            ? 'All of these must hold on the last closed bar.'
            : 'This plan has no entry conditions. Add one to say what a chart must show before you enter.'}
        </Text>
      )}
      {renderList(topicRules.slice(0, splitIndex))}
      {expandedRule && (
        <Card key={expandedRule.id} leadTone="accent" style={styles.expandedCard}>
          {renderRow(expandedRule)}
          <RuleForm catalog={catalog} onEdit={editRule} rule={expandedRule} />
          {isValid && <RuleTestPanel direction={direction} rule={expandedRule} />}
          {topic === 'entry' && (
            <TextButton
              label="Remove condition"
              onPress={() => removeCondition(expandedRule.id)}
              tone="danger"
            />
          )}
        </Card>
      )}
      {renderList(topicRules.slice(splitIndex + 1))}
      {topic === 'entry' && canAddCondition && (
        <Button
          icon="add"
          isDisabled={!isValid}
          label="Add condition"
          onPress={addCondition}
          variant="secondary"
        />
      )}
      {topic === 'entry' && !limits.hasEntryConditionChecks && (
        <Notice
          action={{ label: 'See Pro', onPress: () => openPaywall('entryConditions') }}
          icon="lock"
          message="The scanner and the planner check these. Pro also checks them on every trade in your journal."
          tone="muted"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  expandedCard: { paddingTop: Spacing.md },
});
