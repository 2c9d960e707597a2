import { scaleLinear } from 'd3-scale';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import Svg, { Circle, Line } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { ChartFrame } from '@/components/charts/ChartFrame';
import { LinePath } from '@/components/charts/LinePath';
import { Colors, type Tone } from '@/constants/theme';
import type { EquityPoint } from '@/services/api/generated';

const HEIGHT = 150;
const MARGIN = 6;
const SCRUB_ACTIVATION_DISTANCE = 6;

type EquityChartProps = {
  hasCompliantLine: boolean;
  /** Receives the index of the touched point, then null when the touch ends. */
  onScrub: (index: number | null) => void;
  points: readonly EquityPoint[];
  scrubbedIndex: number | null;
  summary: string;
  tone: Tone;
};

export function EquityChart({ summary, ...props }: EquityChartProps) {
  return (
    <ChartFrame height={HEIGHT} summary={summary}>
      {(width) => <EquityPlot width={width} {...props} />}
    </ChartFrame>
  );
}

function EquityPlot({
  hasCompliantLine,
  onScrub,
  points,
  scrubbedIndex,
  tone,
  width,
}: Omit<EquityChartProps, 'summary'> & { width: number }) {
  // Both lines start from zero, one step before the first point.
  const equity = [0, ...points.map(({ netPnl }) => Number(netPnl))];
  const compliantEquity = hasCompliantLine
    ? [0, ...points.map(({ compliantPnl }) => Number(compliantPnl))]
    : [];
  const values = [...equity, ...compliantEquity];
  const getY = scaleLinear([Math.min(...values), Math.max(...values)], [HEIGHT - MARGIN, MARGIN]);
  const pointCount = points.length;
  const stepWidth = (width - MARGIN) / pointCount;
  const listCoordinates = (series: number[]) =>
    series.map((value, step): [number, number] => [step * stepWidth, getY(value)]);
  const [markerX, markerY] = listCoordinates(equity)[(scrubbedIndex ?? pointCount - 1) + 1] ?? [];

  const lastIndex = useSharedValue(-1);
  const scrub = Gesture.Pan()
    .withTestId('equity-scrub')
    .activeOffsetX([-SCRUB_ACTIVATION_DISTANCE, SCRUB_ACTIVATION_DISTANCE])
    .onUpdate(({ x }) => {
      const index = Math.min(pointCount, Math.max(1, Math.round(x / stepWidth))) - 1;
      if (index === lastIndex.get()) return;
      lastIndex.set(index);
      scheduleOnRN(onScrub, index);
    })
    .onFinalize(() => {
      lastIndex.set(-1);
      scheduleOnRN(onScrub, null);
    });

  return (
    <GestureDetector gesture={scrub} touchAction="pan-y">
      <View collapsable={false}>
        <Svg height={HEIGHT} width={width}>
          <Line stroke={Colors.border} x1={0} x2={width} y1={getY(0)} y2={getY(0)} />
          <LinePath fillToY={HEIGHT} points={listCoordinates(equity)} tone={tone} />
          <LinePath isDashed points={listCoordinates(compliantEquity)} strokeWidth={1.5} tone="accent" />
          {scrubbedIndex !== null && (
            <Line stroke={Colors.muted} x1={markerX} x2={markerX} y1={0} y2={HEIGHT} />
          )}
          <Circle
            cx={markerX}
            cy={markerY}
            fill={Colors[tone]}
            r={4.5}
            stroke={Colors.card}
            strokeWidth={2}
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}
