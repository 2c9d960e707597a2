import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { Colors, getTint, Radii, Spacing } from '@/constants/theme';

const VARIANTS = {
  primary: { backgroundColor: Colors.accent, borderColor: Colors.accent, content: 'background' },
  analysis: { backgroundColor: Colors.analysis, borderColor: Colors.analysis, content: 'background' },
  secondary: { backgroundColor: Colors.tile, borderColor: Colors.border, content: 'text' },
  danger: { backgroundColor: getTint('danger', 0.1), borderColor: getTint('danger', 0.4), content: 'danger' },
} as const;

type ButtonProps = {
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
};

export function Button({ icon, isDisabled, isLoading, label, onPress, variant = 'primary' }: ButtonProps) {
  const { content, ...surface } = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      aria-label={label}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, surface]}
    >
      {isLoading ? (
        <ActivityIndicator color={Colors[content]} />
      ) : (
        icon && <Icon color={content} name={icon} />
      )}
      <Text align="center" color={content} style={styles.label} variant="strong">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: Radii.card,
    borderWidth: 1,
    flexDirection: 'row',
    gap: Spacing.sm,
    justifyContent: 'center',
    minHeight: 50,
    paddingHorizontal: Spacing.md,
    paddingVertical: Spacing.sm,
  },
  label: { flexShrink: 1 },
});
