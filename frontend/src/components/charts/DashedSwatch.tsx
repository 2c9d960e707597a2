import Svg from 'react-native-svg';

import { LinePath } from '@/components/charts/LinePath';
import type { Tone } from '@/constants/theme';

const POINTS: [number, number][] = [
  [1, 2],
  [18, 2],
];

type DashedSwatchProps = { tone: Tone };

/** The sample of a dashed line in a chart's legend. */
export function DashedSwatch({ tone }: DashedSwatchProps) {
  return (
    <Svg height={4} width={18}>
      <LinePath isDashed points={POINTS} strokeWidth={1.5} tone={tone} />
    </Svg>
  );
}
