import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useIsNarrow } from '@/components/ui/textMetrics';
import { Touchable } from '@/components/ui/Touchable';
import { ConditionSummary } from '@/features/plans/components/ConditionSummary';
import { describeRuleCount, TEMPLATE_ICONS } from '@/features/plans/rules';
import type { TradingPlan } from '@/services/api/generated';

type PlanCardProps = { plan: TradingPlan };

export function PlanCard({ plan }: PlanCardProps) {
  const isNarrow = useIsNarrow();
  const isLong = plan.direction === 'long';
  const details = [
    describeRuleCount(plan.rules),
    plan.isDefault && 'default',
    plan.isScannerPlan && 'scanner',
  ];
  return (
    <Touchable onPress={() => router.push({ params: { id: plan.id }, pathname: '/plans/[id]' })}>
      <Card leadTone={plan.isDefault ? 'accent' : undefined}>
        <Row gap="md">
          {!isNarrow && <IconCircle name={TEMPLATE_ICONS[plan.template]} size={40} />}
          <View style={styles.texts}>
            <Text variant="heading">{plan.name}</Text>
            <Text color="muted" variant="caption">
              {details.filter(Boolean).join(' · ')}
            </Text>
          </View>
          <Badge label={isLong ? 'Long' : 'Short'} tone={isLong ? 'success' : 'danger'} />
        </Row>
        <ConditionSummary rules={plan.rules} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 1 },
});
