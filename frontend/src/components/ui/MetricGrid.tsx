import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { estimateTextWidth, useFontScale } from '@/components/ui/textMetrics';
import { Colors, GUTTER, Radii, Spacing, type ColorName } from '@/constants/theme';

const GAP = Spacing.sm;
const TILE_PADDING = 10;

type Metric = { caption?: string; color?: ColorName; label: string; value: string };
type MetricGridProps = { metrics: readonly (Metric | false)[] };

/** Returns the most columns, up to three, in which every value and every word of a label fits on one line. */
function getColumnCount(metrics: readonly Metric[], width: number, fontScale: number): number {
  const textWidths = metrics.flatMap(({ label, value }) => [
    estimateTextWidth(value, 'heading', fontScale),
    ...label.split(' ').map((word) => estimateTextWidth(word.toUpperCase(), 'label', fontScale)),
  ]);
  const tileWidth = Math.max(...textWidths) + 2 * TILE_PADDING;
  const maxColumnCount = metrics.length === 4 ? 2 : 3;
  return Math.max(1, Math.min(maxColumnCount, Math.floor((width + GAP) / (tileWidth + GAP))));
}

/** Tiles of equal width, each an uppercase label over a figure. A false entry is skipped. */
export function MetricGrid(props: MetricGridProps) {
  const metrics = props.metrics.filter((metric) => metric !== false);
  const [width, setWidth] = useState(useWindowDimensions().width - 2 * GUTTER);
  const columnCount = getColumnCount(metrics, width, useFontScale());
  const rows = Array.from({ length: Math.ceil(metrics.length / columnCount) }, (_, index) =>
    metrics.slice(index * columnCount, (index + 1) * columnCount),
  );
  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.grid}>
      {rows.map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map((metric) => (
            // A blank caption keeps the value level with its captioned neighbour's.
            <MetricTile
              caption={row.some(({ caption }) => caption) ? ' ' : undefined}
              key={metric.label}
              {...metric}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

function MetricTile({ caption, color, label, value }: Metric) {
  return (
    <View accessible style={styles.tile}>
      <Text color="muted" style={styles.label} variant="label">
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
  grid: { gap: GAP },
  // Keeps a row's values level when one of its labels wraps.
  label: { flexGrow: 1, marginRight: -TILE_PADDING / 2 },
  row: { flexDirection: 'row', gap: GAP },
  tile: {
    backgroundColor: Colors.tile,
    borderRadius: Radii.tile,
    flex: 1,
    gap: 2,
    paddingHorizontal: TILE_PADDING,
    paddingVertical: Spacing.md,
  },
});
