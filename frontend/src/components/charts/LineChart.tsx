import { scaleLinear } from 'd3-scale';
import Svg from 'react-native-svg';

import { ChartFrame } from '@/components/charts/ChartFrame';
import { LinePath } from '@/components/charts/LinePath';
import type { Tone } from '@/constants/theme';

const STROKE_MARGIN = 2;
const SPARKLINE_MAX_HEIGHT = 40;

type LineChartProps = { height: number; summary: string; tone: Tone; values: readonly number[] };

/** A shaded line without axes that fills its parent's width. At a small height it is a sparkline. */
export function LineChart({ height, summary, tone, values }: LineChartProps) {
  const getY = scaleLinear(
    [Math.min(...values), Math.max(...values)],
    [height - STROKE_MARGIN, STROKE_MARGIN],
  );
  return (
    <ChartFrame height={height} summary={summary}>
      {(width) => (
        <Svg height={height} width={width}>
          <LinePath
            fillToY={height}
            points={values.map((value, index) => [
              (width * index) / Math.max(1, values.length - 1),
              getY(value),
            ])}
            strokeWidth={height <= SPARKLINE_MAX_HEIGHT ? 1.5 : 2}
            tone={tone}
          />
        </Svg>
      )}
    </ChartFrame>
  );
}
