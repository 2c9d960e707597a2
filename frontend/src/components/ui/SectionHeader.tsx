import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { Spacing, TOUCH_TARGET } from '@/constants/theme';

type SectionHeaderProps = { action?: { label: string; onPress: () => void }; title: string };

export function SectionHeader({ action, title }: SectionHeaderProps) {
  return (
    <Row isSpread style={styles.header}>
      <Text role="heading" style={styles.title} variant="heading">
        {title}
      </Text>
      {action && <TextButton {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The negative margins offset the height of the action's touch target.
  header: { marginBottom: -Spacing.md, marginTop: -Spacing.xs, minHeight: TOUCH_TARGET },
  title: { flexShrink: 1 },
});
