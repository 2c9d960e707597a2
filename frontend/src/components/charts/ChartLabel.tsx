import { Text as SvgText } from 'react-native-svg';

import { Colors, Fonts, type ColorName } from '@/constants/theme';

const BASELINE_OFFSET = 4;

type ChartLabelProps = {
  anchor?: 'start' | 'middle';
  children: string;
  color?: ColorName;
  font?: keyof typeof Fonts;
  x: number;
  /** The vertical centre of the text. */
  y: number;
};

/** Text inside an `Svg`. */
export function ChartLabel({
  anchor = 'middle',
  children,
  color = 'muted',
  font = 'regular',
  x,
  y,
}: ChartLabelProps) {
  return (
    <SvgText
      fill={Colors[color]}
      // A browser that renders the chart to an image has no access to the app's fonts.
      fontFamily={`${Fonts[font]}, sans-serif`}
      fontSize={11}
      textAnchor={anchor}
      x={x}
      y={y + BASELINE_OFFSET}
    >
      {children}
    </SvgText>
  );
}
