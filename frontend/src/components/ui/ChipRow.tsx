import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { GUTTER } from '@/constants/theme';

type ChipRowProps = { children: ReactNode };

/** Chips that scroll sideways. It extends through its parent's gutter to the screen's edges. */
export function ChipRow({ children }: ChipRowProps) {
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 6, paddingHorizontal: GUTTER },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
});
