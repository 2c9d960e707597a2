import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/constants/icons';
import { getTint, Radii, type Tone } from '@/constants/theme';

type IconCircleProps = { name: IconName; size?: number; tone?: Tone };

export function IconCircle({ name, size = 36, tone = 'accent' }: IconCircleProps) {
  return (
    <View style={[styles.circle, { backgroundColor: getTint(tone), height: size, width: size }]}>
      <Icon color={tone} name={name} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', borderRadius: Radii.pill, justifyContent: 'center' },
});
