import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

type ChartFrameProps = {
  children: (width: number) => ReactNode;
  height: number;
  /** What the chart shows, for screen readers. */
  summary: string;
};

/** Measures the available width, then draws the chart. */
export function ChartFrame({ children, height, summary }: ChartFrameProps) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      aria-label={summary}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      role="img"
      style={{ height }}
    >
      {width > 0 && children(width)}
    </View>
  );
}
