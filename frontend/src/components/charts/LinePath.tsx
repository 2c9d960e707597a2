import { area, line } from 'd3-shape';
import { useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { Colors, type Tone } from '@/constants/theme';

type LinePathProps = {
  /** The y down to which the area under the line is shaded. Omit it for a bare line. */
  fillToY?: number;
  isDashed?: boolean;
  points: [x: number, y: number][];
  strokeWidth?: number;
  tone: Tone;
};

/** One series inside an `Svg`. */
export function LinePath({ fillToY, isDashed, points, strokeWidth = 2, tone }: LinePathProps) {
  const gradientId = useId().replace(/\W/g, '');
  return (
    <>
      {fillToY !== undefined && (
        <>
          <Defs>
            <LinearGradient id={gradientId} x1="0" x2="0" y1="0" y2="1">
              <Stop offset="0" stopColor={Colors[tone]} stopOpacity={0.3} />
              <Stop offset="1" stopColor={Colors[tone]} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path
            d={
              area()
                .y0(fillToY)
                .y1(([, y]) => y)(points) ?? ''
            }
            fill={`url(#${gradientId})`}
          />
        </>
      )}
      <Path
        d={line()(points) ?? ''}
        fill="none"
        stroke={Colors[tone]}
        strokeDasharray={isDashed ? '3 4' : undefined}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeWidth={strokeWidth}
      />
    </>
  );
}
