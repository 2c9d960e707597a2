import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Colors, Radii, Spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export type FieldProps = {
  error?: string;
  hint?: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  label: string;
  style?: StyleProp<ViewStyle>;
};

type FieldFrameProps = FieldProps & { children: ReactNode; isFocused?: boolean };

/** The label, the box and the error that every input shares. */
export function Field({ children, error, hint, isFocused, isLabelHidden, label, style }: FieldFrameProps) {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text aria-hidden color="muted" variant="captionStrong">
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, error ? styles.invalid : null]}>{children}</View>
      {error || hint ? (
        <Text color={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined} variant="caption">
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    backgroundColor: Colors.card,
    borderColor: Colors.border,
    borderRadius: Radii.card,
    borderWidth: 1,
    flexDirection: 'row',
    gap: Spacing.sm,
    minHeight: 48,
    paddingHorizontal: Spacing.md,
  },
  field: { gap: 6 },
  focused: { borderColor: Colors.accent },
  invalid: { borderColor: Colors.danger },
});
