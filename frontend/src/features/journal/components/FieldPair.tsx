import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Spacing } from '@/constants/theme';

type FieldPairProps = { children: [ReactNode, ReactNode] };

/** Two form fields of equal width, side by side. */
export function FieldPair({ children: [first, second] }: FieldPairProps) {
  return (
    <View style={styles.pair}>
      <View style={styles.column}>{first}</View>
      <View style={styles.column}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  pair: { flexDirection: 'row', gap: Spacing.md },
});
