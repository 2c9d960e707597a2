import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Colors, Radii, Spacing, type Tone } from '@/constants/theme';

type CardProps = {
  children: ReactNode;
  /** Draws the colour strip. Only a screen's lead card has one. */
  leadTone?: Tone;
  style?: StyleProp<ViewStyle>;
};

export function Card({ children, leadTone, style }: CardProps) {
  return (
    <View style={[styles.card, style]}>
      {leadTone && <View style={[styles.strip, { backgroundColor: Colors[leadTone] }]} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: Colors.card,
    borderColor: Colors.border,
    borderRadius: Radii.card,
    borderWidth: 1,
    gap: Spacing.md,
    overflow: 'hidden',
    padding: Spacing.lg,
  },
  strip: { height: 3, left: 0, position: 'absolute', right: 0, top: 0 },
});
