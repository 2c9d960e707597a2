import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const INITIAL_CANDLE_COUNT = 36;
const MIN_CANDLE_COUNT = 15;
const MAX_CANDLE_COUNT = 180;
const PAN_ACTIVATION_DISTANCE = 8;

/** `offset` is the number of newest candles that are scrolled out of view. */
type ChartWindow = { count: number; offset: number };

function limitWindow({ count, offset }: ChartWindow, totalCount: number): ChartWindow {
  'worklet';
  const limitedCount = Math.round(clamp(count, MIN_CANDLE_COUNT, MAX_CANDLE_COUNT));
  return {
    count: limitedCount,
    offset: Math.round(clamp(offset, 0, Math.max(0, totalCount - limitedCount))),
  };
}

/** The candles in view, moved by a pan and a pinch. The chart redraws only when a whole candle changes. */
export function useChartWindow(totalCount: number) {
  const [visible, setVisible] = useState<ChartWindow>({ count: INITIAL_CANDLE_COUNT, offset: 0 });
  const current = useSharedValue(visible);
  const atGestureStart = useSharedValue(visible);

  const moveWindow = (requested: ChartWindow) => {
    'worklet';
    const next = limitWindow(requested, totalCount);
    if (next.count === current.get().count && next.offset === current.get().offset) return;
    current.set(next);
    scheduleOnRN(setVisible, next);
  };

  const storeGestureStart = () => {
    'worklet';
    atGestureStart.set(current.get());
  };

  function createGesture(slotWidth: number) {
    const pan = Gesture.Pan()
      .withTestId('chartPan')
      .maxPointers(1)
      .activeOffsetX([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])
      .failOffsetY([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])
      .onStart(storeGestureStart)
      .onUpdate(({ translationX }) => {
        'worklet';
        const { count, offset } = atGestureStart.get();
        moveWindow({ count, offset: offset + translationX / slotWidth });
      });
    const pinch = Gesture.Pinch()
      .withTestId('chartPinch')
      .onStart(storeGestureStart)
      .onUpdate(({ scale }) => {
        'worklet';
        const { count, offset } = atGestureStart.get();
        moveWindow({ count: count / scale, offset });
      });
    return Gesture.Race(pan, pinch);
  }

  const end = totalCount - visible.offset;
  return {
    createGesture,
    end,
    isAtNewest: visible.offset === 0,
    showNewest: () => moveWindow({ ...visible, offset: 0 }),
    start: Math.max(0, end - visible.count),
  };
}
