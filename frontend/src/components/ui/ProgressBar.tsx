import { StyleSheet, View } from 'react-native';

import { Colors, Radii, type Tone } from '@/constants/theme';

type ProgressBarProps = { fraction: number; label: string; tone?: Tone };

export function ProgressBar({ fraction, label, tone = 'accent' }: ProgressBarProps) {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      aria-label={label}
      aria-valuemax={100}
      aria-valuemin={0}
      aria-valuenow={percent}
      role="progressbar"
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          { backgroundColor: Colors[tone], minWidth: fraction > 0 ? 6 : 0, width: `${percent}%` },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { borderRadius: Radii.pill, height: 6 },
  track: { backgroundColor: Colors.elevated, borderRadius: Radii.pill },
});
