import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Colors, Radii, Spacing, type ColorName } from '@/constants/theme';

type MetricTileProps = { caption?: string; color?: ColorName; label: string; value: string };

/** An uppercase label over a figure. Place tiles in a `Row` with `isWrapping`. */
export function MetricTile({ caption, color, label, value }: MetricTileProps) {
  return (
    <View accessible style={styles.tile}>
      <Text color="muted" variant="label">
        {label}
      </Text>
      <Text color={color} isNumeric variant="heading">
        {value}
      </Text>
      {caption ? (
        <Text color="muted" variant="caption">
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignSelf: 'stretch',
    backgroundColor: Colors.tile,
    borderRadius: Radii.tile,
    flexGrow: 1,
    flexShrink: 1,
    gap: 2,
    minWidth: '30%',
    paddingHorizontal: 10,
    paddingVertical: Spacing.md,
  },
});
