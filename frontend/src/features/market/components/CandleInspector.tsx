import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { CandleLayout } from '@/components/charts/candleLayout';
import { Text } from '@/components/ui/Text';
import { Colors, Radii, Spacing } from '@/constants/theme';
import type { Candle } from '@/services/api/generated';
import { playSelectionHaptic } from '@/utils/haptics';
import { formatPrice } from '@/utils/numbers';

const HOLD_DURATION_MS = 200;
const PRICE_LABELS = [
  ['open', 'Open'],
  ['high', 'High'],
  ['low', 'Low'],
  ['close', 'Close'],
] as const;

type CandleInspectorProps = {
  candles: readonly Candle[];
  formatTime: (candle: Candle) => string;
  layout: CandleLayout;
  priceDecimals: number;
};

/** Shows the prices of the candle under a finger that is held on the chart. */
export function CandleInspector({ candles, formatTime, layout, priceDecimals }: CandleInspectorProps) {
  const [index, setIndex] = useState(-1);
  const candle = candles[index];

  function selectCandle({ x }: { x: number }) {
    const nearestIndex = Math.round((x - layout.getX(0)) / layout.slotWidth);
    const nextIndex = Math.max(0, Math.min(candles.length - 1, nearestIndex));
    if (nextIndex !== index) playSelectionHaptic();
    setIndex(nextIndex);
  }

  const gesture = Gesture.Pan()
    .activateAfterLongPress(HOLD_DURATION_MS)
    .runOnJS(true)
    .onStart(selectCandle)
    .onUpdate(selectCandle)
    .onFinalize(() => setIndex(-1));
  const x = layout.getX(index);

  return (
    <GestureDetector gesture={gesture}>
      <View style={StyleSheet.absoluteFill}>
        {candle && (
          <>
            <View style={[styles.cursor, { height: layout.plotHeight, left: x }]} />
            <View style={[styles.readout, x > layout.width / 2 ? styles.left : styles.right]}>
              <Text variant="captionStrong">{formatTime(candle)}</Text>
              {PRICE_LABELS.map(([field, label]) => (
                <Text color="muted" isNumeric key={field} variant="caption">
                  {label} {formatPrice(candle[field], priceDecimals)}
                </Text>
              ))}
            </View>
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  cursor: { backgroundColor: Colors.muted, position: 'absolute', width: 1 },
  left: { left: 0 },
  readout: {
    backgroundColor: Colors.elevated,
    borderRadius: Radii.tile,
    padding: Spacing.sm,
    position: 'absolute',
  },
  right: { right: 0 },
});
