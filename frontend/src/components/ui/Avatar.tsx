import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useIsVeryNarrow } from '@/components/ui/textMetrics';
import { getTint, Radii, type Tone } from '@/constants/theme';

const TONES: Tone[] = ['accent', 'success', 'warning', 'analysis', 'danger'];

type AvatarProps = { name: string; size?: number };

/**
 * The first two letters of a symbol or a broker, in a colour that is stable for that name.
 * A very narrow screen omits it.
 */
export function Avatar({ name, size = 36 }: AvatarProps) {
  const isVeryNarrow = useIsVeryNarrow();
  if (isVeryNarrow) return null;
  const initials = name
    .replace(/[^a-z0-9]/gi, '')
    .slice(0, 2)
    .toUpperCase();
  const checksum = [...initials].reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  const tone = TONES[checksum % TONES.length] ?? 'accent';
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: getTint(tone), height: size, width: size }]}>
      <Text allowFontScaling={false} color={tone} variant="captionStrong">
        {initials}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', borderRadius: Radii.pill, justifyContent: 'center' },
});
