import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { Colors, type Tone } from '@/constants/theme';

const ARC_FRACTION = 0.75;
const ARC_START_DEGREES = 135;
const LARGE_SIZE = 88;

type GaugeProps = {
  label: string;
  size?: number;
  tone?: Tone;
  /** From 0 to 100. Null shows a dash. */
  value: number | null;
};

export function Gauge({ label, size = 96, tone = 'accent', value }: GaugeProps) {
  const center = size / 2;
  const strokeWidth = size / 10;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;

  function renderArc(fraction: number, color: string) {
    return (
      <Circle
        cx={center}
        cy={center}
        fill="none"
        r={radius}
        stroke={color}
        strokeDasharray={[circumference * ARC_FRACTION * fraction, circumference]}
        strokeLinecap="round"
        strokeWidth={strokeWidth}
        transform={`rotate(${ARC_START_DEGREES} ${center} ${center})`}
      />
    );
  }

  return (
    <View
      accessible
      aria-label={value === null ? `${label}: none yet` : `${label}: ${value} out of 100`}
      role="img"
      style={[styles.gauge, { height: size, width: size }]}
    >
      <Svg height={size} style={StyleSheet.absoluteFill} width={size}>
        {renderArc(1, Colors.elevated)}
        {value ? renderArc(value / 100, Colors[tone]) : null}
      </Svg>
      <Text allowFontScaling={false} variant={size >= LARGE_SIZE ? 'largeTitle' : 'title'}>
        {value ?? '—'}
      </Text>
      <Text
        allowFontScaling={false}
        color="muted"
        style={[styles.label, size < LARGE_SIZE && styles.loweredLabel]}
        variant="label"
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignItems: 'center', justifyContent: 'center' },
  label: { bottom: -2, position: 'absolute' },
  // The gap in a small arc is narrower than the label.
  loweredLabel: { bottom: -7 },
});
