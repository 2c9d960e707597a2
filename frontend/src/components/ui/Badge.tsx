import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Colors, getTint, Spacing, type Tone } from '@/constants/theme';

type BadgeProps = { hasDot?: boolean; label: string; tone?: Tone };

export function Badge({ hasDot = true, label, tone = 'muted' }: BadgeProps) {
  return (
    <View style={[styles.badge, { backgroundColor: getTint(tone, 0.12), borderColor: getTint(tone, 0.4) }]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: Colors[tone] }]} />}
      <Text color={tone} style={styles.label} variant="captionStrong">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    // A pill on one line, and a rounded box when a long label wraps.
    borderRadius: Spacing.lg,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: Spacing.sm + 1,
    paddingVertical: 3,
  },
  dot: { borderRadius: 3, height: 6, width: 6 },
  label: { flexShrink: 1 },
});
