import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AXIS_TAG_HEIGHT, separateTags, type CandleLayout } from '@/components/charts/candleLayout';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Colors, getTint, Radii, TOUCH_TARGET } from '@/constants/theme';
import { PRICE_NAMES, PRICE_STYLES, type PriceName, type Prices } from '@/features/planner/tradeTerms';
import { playSelectionHaptic } from '@/utils/haptics';
import { formatPrice } from '@/utils/numbers';

/** The share of the plot, at its end, that holds the handles and no candles. */
export const HANDLE_AREA_FRACTION = 0.3;

const SNAP_DISTANCE = 7;
const GRAB_DISTANCE = 0.6 * TOUCH_TARGET;
const HANDLE_HEIGHT = 22;
const HANDLE_WIDTH = 66;

export type LineDrag = { name: PriceName; price: string };

type DraggableLinesProps = {
  drag: LineDrag | null;
  layout: CandleLayout;
  onDrag: (drag: LineDrag) => void;
  onDrop: (drag: LineDrag) => void;
  priceDecimals: number;
  prices: Prices<number>;
  snapPrices: readonly number[];
};

type GetY = (price: number) => number;

/** The entry, stop and target over a candle chart. They move on the UI thread; only their text needs React. */
export function DraggableLines({
  drag,
  layout,
  onDrag,
  onDrop,
  priceDecimals,
  prices: { entry, stop, target },
  snapPrices,
}: DraggableLinesProps) {
  const { plotHeight, plotWidth, priceScale, width } = layout;
  const livePrices = useSharedValue({ entry, stop, target });
  const grab = useSharedValue<{ isSnapped: boolean; name: PriceName; offsetY: number } | null>(null);
  useEffect(() => livePrices.set({ entry, stop, target }), [entry, livePrices, stop, target]);

  // A d3 scale cannot run on the UI thread, so its two coefficients are passed there.
  const entryY = priceScale(entry);
  const slope = (priceScale(2 * entry) - entryY) / entry;
  const getY: GetY = (price) => {
    'worklet';
    return entryY + slope * (price - entry);
  };
  const lineYs = [entry, stop, target].map((price) => priceScale(price));
  const handleYs = separateTags(lineYs, plotHeight);

  const findNearestHandle = (y: number) => {
    'worklet';
    const distances = handleYs.map((handleY) => Math.abs(handleY - y));
    const distance = Math.min(...distances);
    return distance <= GRAB_DISTANCE ? PRICE_NAMES[distances.indexOf(distance)] : undefined;
  };

  const gesture = Gesture.Pan()
    .withTestId('lineDrag')
    .minDistance(2)
    .onTouchesDown(({ changedTouches: [touch] }, manager) => {
      'worklet';
      // A touch away from the lines scrolls the screen.
      if (touch && !findNearestHandle(touch.y)) manager.fail();
    })
    .onBegin(({ y }) => {
      'worklet';
      const name = findNearestHandle(y);
      grab.set(name ? { isSnapped: false, name, offsetY: getY(livePrices.get()[name]) - y } : null);
    })
    .onUpdate((event) => {
      'worklet';
      const grabbed = grab.get();
      if (!grabbed) return;
      const y = clamp(event.y + grabbed.offsetY, 0, plotHeight);
      const snapPrice = snapPrices.find((price) => Math.abs(getY(price) - y) <= SNAP_DISTANCE);
      const freePrice = Math.max(entry + (y - entryY) / slope, 10 ** -priceDecimals);
      const price = (snapPrice ?? freePrice).toFixed(priceDecimals);
      const isSnapped = snapPrice !== undefined;
      if (isSnapped && !grabbed.isSnapped) scheduleOnRN(playSelectionHaptic);
      grab.set({ ...grabbed, isSnapped });
      if (Number(price) === livePrices.get()[grabbed.name]) return;
      livePrices.set({ ...livePrices.get(), [grabbed.name]: Number(price) });
      scheduleOnRN(onDrag, { name: grabbed.name, price });
    })
    .onEnd(() => {
      'worklet';
      const name = grab.get()?.name;
      if (name) scheduleOnRN(onDrop, { name, price: livePrices.get()[name].toFixed(priceDecimals) });
    });

  const areaWidth = plotWidth * HANDLE_AREA_FRACTION;
  const areaLeft = plotWidth - areaWidth;
  return (
    <>
      {(['stop', 'target'] as const).map((name) => (
        <PriceZone getY={getY} key={name} left={areaLeft} name={name} prices={livePrices} width={areaWidth} />
      ))}
      {PRICE_NAMES.map((name, index) => (
        <LineHandle
          draggedText={drag?.name === name ? formatPrice(drag.price, priceDecimals) : undefined}
          getY={getY}
          key={name}
          layout={layout}
          name={name}
          prices={livePrices}
          restingOffset={(handleYs[index] ?? 0) - (lineYs[index] ?? 0)}
        />
      ))}
      <GestureDetector gesture={gesture}>
        <View style={[styles.overlay, { height: plotHeight, left: areaLeft, width: width - areaLeft }]} />
      </GestureDetector>
    </>
  );
}

type PricedProps = { getY: GetY; name: PriceName; prices: SharedValue<Prices<number>> };

/** The shaded band between the entry and the line `name`. */
function PriceZone({ getY, left, name, prices, width }: PricedProps & { left: number; width: number }) {
  const bounds = useAnimatedStyle(() => {
    const [entryY, lineY] = [getY(prices.get().entry), getY(prices.get()[name])];
    return { height: Math.abs(lineY - entryY), top: Math.min(entryY, lineY) };
  });
  const backgroundColor = getTint(PRICE_STYLES[name].tone);
  return <Animated.View style={[styles.drawing, { backgroundColor, left, width }, bounds]} />;
}

type LineHandleProps = PricedProps & {
  /** Set during a drag, when the handle draws the line and the price that the chart otherwise draws. */
  draggedText?: string;
  layout: CandleLayout;
  /** Keeps the handles of close lines apart. */
  restingOffset: number;
};

function LineHandle({ draggedText, getY, layout, name, prices, restingOffset }: LineHandleProps) {
  const { label, tone } = PRICE_STYLES[name];
  const offset = (draggedText ? 0 : restingOffset) - HANDLE_HEIGHT / 2;
  const position = useAnimatedStyle(() => ({
    transform: [{ translateY: getY(prices.get()[name]) + offset }],
  }));
  const left = layout.plotWidth * (1 - HANDLE_AREA_FRACTION / 2) - HANDLE_WIDTH / 2;
  const fill = { backgroundColor: Colors[tone] };
  return (
    <Animated.View style={[styles.drawing, styles.row, { width: layout.width }, position]}>
      {draggedText && (
        <>
          <View style={[styles.line, fill]} />
          <View style={[styles.tag, fill, { left: layout.plotWidth }]}>
            <Text allowFontScaling={false} color="background" variant="micro">
              {draggedText}
            </Text>
          </View>
        </>
      )}
      <View style={[styles.handle, { borderColor: Colors[tone], left }]} testID={`${name}Handle`}>
        <Icon color={tone} name="dragVertical" size={12} />
        <Text allowFontScaling={false} color={tone} variant="micro">
          {label}
        </Text>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  drawing: { pointerEvents: 'none', position: 'absolute' },
  handle: {
    alignItems: 'center',
    backgroundColor: Colors.card,
    borderRadius: Radii.pill,
    borderWidth: 1,
    flexDirection: 'row',
    height: HANDLE_HEIGHT,
    justifyContent: 'center',
    position: 'absolute',
    width: HANDLE_WIDTH,
  },
  line: { height: 2 },
  overlay: { position: 'absolute', top: 0 },
  row: { height: HANDLE_HEIGHT, justifyContent: 'center', top: 0 },
  tag: {
    alignItems: 'center',
    borderRadius: 4,
    height: AXIS_TAG_HEIGHT,
    justifyContent: 'center',
    position: 'absolute',
    right: 0,
  },
});
