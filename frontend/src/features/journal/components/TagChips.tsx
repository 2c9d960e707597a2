import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import type { TradeTag } from '@/services/api/generated';
import { playSelectionHaptic } from '@/utils/haptics';

import { TAGS } from '../tradeFormat';

type TagChipsProps = { onChange: (tag: TradeTag | null) => void; value: TradeTag | null };

/** Tapping the selected tag clears it. */
export function TagChips({ onChange, value }: TagChipsProps) {
  return (
    <View style={styles.chips}>
      {(Object.keys(TAGS) as TradeTag[]).map((tag) => (
        <Chip
          isSelected={tag === value}
          isStretched
          key={tag}
          onPress={() => {
            playSelectionHaptic();
            onChange(tag === value ? null : tag);
          }}
          {...TAGS[tag]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: 4, flexDirection: 'row', flexWrap: 'wrap' },
});
