import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { useIsVeryNarrow } from '@/components/ui/textMetrics';
import { TAGS } from '@/features/journal/tradeFormat';
import type { TradeTag } from '@/services/api/generated';
import { playSelectionHaptic } from '@/utils/haptics';

type TagChipsProps = { onChange: (tag: TradeTag | null) => void; value: TradeTag | null };

/** Tapping the selected tag clears it. */
export function TagChips({ onChange, value }: TagChipsProps) {
  const isVeryNarrow = useIsVeryNarrow();
  return (
    <View style={styles.chips}>
      {(Object.keys(TAGS) as TradeTag[]).map((tag) => (
        <View key={tag} style={[styles.cell, isVeryNarrow && styles.halfCell]}>
          <Chip
            isSelected={tag === value}
            isStretched
            onPress={() => {
              playSelectionHaptic();
              onChange(tag === value ? null : tag);
            }}
            {...TAGS[tag]}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
  chips: { columnGap: 4, flexDirection: 'row', flexWrap: 'wrap' },
  halfCell: { flexBasis: '45%' },
});
