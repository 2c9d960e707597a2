import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Spacing } from '@/constants/theme';

type RowProps = {
  children: ReactNode;
  gap?: keyof typeof Spacing;
  /** Pushes the first and the last child to the edges. */
  isSpread?: boolean;
  isWrapping?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Row({ children, gap = 'sm', isSpread, isWrapping, style }: RowProps) {
  return (
    <View
      style={[
        styles.row,
        { columnGap: Spacing[gap], rowGap: Spacing[gap] },
        isSpread && styles.spread,
        isWrapping && styles.wrapping,
        style,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
});
