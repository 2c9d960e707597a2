import { StyleSheet, View } from 'react-native';

import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Spacing } from '@/constants/theme';
import type { Benefit } from '@/features/billing/paywallWording';

export function BenefitList({ benefits }: { benefits: Benefit[] }) {
  return (
    <View style={styles.list}>
      {benefits.map(({ detail, icon, title }) => (
        <Row gap="md" key={title}>
          <IconCircle name={icon} size={34} />
          <View style={styles.texts}>
            <Text variant="strong">{title}</Text>
            <Text color="muted" variant="caption">
              {detail}
            </Text>
          </View>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: Spacing.md, marginVertical: Spacing.xs },
  texts: { flex: 1 },
});
