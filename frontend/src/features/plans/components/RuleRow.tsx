import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { Touchable } from '@/components/ui/Touchable';
import { Spacing, TOUCH_TARGET } from '@/constants/theme';
import { useRuleSentence } from '@/features/plans/ruleQueries';
import type { Rule } from '@/features/plans/rules';

type RuleRowProps = {
  isExpanded: boolean;
  /** Keeps the row from expanding or collapsing. */
  isLocked: boolean;
  onPress: () => void;
  onToggle: (isOn: boolean) => void;
  rule: Rule;
};

export function RuleRow({ isExpanded, isLocked, onPress, onToggle, rule }: RuleRowProps) {
  const sentence = useRuleSentence(rule);
  const title = rule.topic === 'entry' ? sentence : rule.title;
  return (
    <Row gap="md" style={!isExpanded && styles.collapsed}>
      <Touchable
        aria-expanded={isExpanded}
        disabled={isLocked && !isExpanded}
        onPress={onPress}
        style={styles.button}
      >
        <View style={styles.texts}>
          <Text variant="strong">{title}</Text>
          {rule.topic !== 'entry' && (
            <Text color="muted" variant="caption">
              {sentence}
            </Text>
          )}
        </View>
        <Icon color="muted" name={isExpanded ? 'chevronUp' : 'chevronDown'} size={18} />
      </Touchable>
      <Toggle isOn={rule.enabled} label={title} onChange={onToggle} />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: Spacing.sm, minHeight: TOUCH_TARGET },
  collapsed: { paddingVertical: Spacing.sm },
  texts: { flex: 1, gap: 1 },
});
