import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Colors, Radii, Spacing } from '@/constants/theme';
import { listEnabledConditions, type Rule } from '@/features/plans/rules';

type ConditionSummaryProps = { rules: Rule[] };

export function ConditionSummary({ rules }: ConditionSummaryProps) {
  const conditions = listEnabledConditions(rules);
  if (conditions.length === 0) return null;
  return (
    <View style={styles.tile}>
      {conditions.map(({ id, sentence }) => (
        <Row key={id}>
          <Icon color="accent" name="check" size={14} />
          <Text style={styles.sentence} variant="caption">
            {sentence}
          </Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sentence: { flex: 1 },
  tile: { backgroundColor: Colors.tile, borderRadius: Radii.tile, gap: 6, padding: Spacing.md },
});
