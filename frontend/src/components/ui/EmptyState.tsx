import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconCircle } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { IconName } from '@/constants/icons';
import { Spacing, type Tone } from '@/constants/theme';

type Action = { label: string; onPress: () => void };

type EmptyStateProps = {
  action?: Action;
  icon: IconName;
  message: string;
  secondaryAction?: Action;
  title: string;
  tone?: Tone;
};

/** Fills the space of content that is empty, locked or failed, and offers the next action. */
export function EmptyState({ action, icon, message, secondaryAction, title, tone }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconCircle name={icon} size={64} tone={tone} />
      <Text align="center" role="heading" style={styles.title} variant="title">
        {title}
      </Text>
      <Text align="center" color="muted">
        {message}
      </Text>
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <TextButton {...secondaryAction} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: Spacing.xs, marginTop: Spacing.md, minWidth: 200 },
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: Spacing.sm,
    justifyContent: 'center',
    padding: Spacing.xl,
  },
  title: { marginTop: Spacing.sm },
});
