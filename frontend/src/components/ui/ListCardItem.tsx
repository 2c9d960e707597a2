import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { Colors, Radii, Spacing } from '@/constants/theme';

type ListCardItemProps = { children: ReactNode; isFirst: boolean; isLast: boolean };

/** One row of a virtualized list. Consecutive items look like one `ListCard`. */
export function ListCardItem({ children, isFirst, isLast }: ListCardItemProps) {
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: Radii.card, borderTopRightRadius: Radii.card, borderTopWidth: 1 },
  item: {
    backgroundColor: Colors.card,
    borderColor: Colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    paddingHorizontal: Spacing.lg,
  },
  last: { borderBottomLeftRadius: Radii.card, borderBottomRightRadius: Radii.card, borderBottomWidth: 1 },
});
