import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Svg from 'react-native-svg';

import { LinePath } from '@/components/charts/LinePath';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { GUTTER, Spacing } from '@/constants/theme';

// On a shorter screen, the room for the curve would push the sign-in button out of view.
const MIN_TALL_SCREEN_HEIGHT = 700;
const ART_WIDTH = 400;
const ART_HEIGHT = 180;
// The heights of a decorative curve, from left to right.
const ART_YS = [
  168, 160, 163, 149, 152, 140, 144, 131, 136, 120, 124, 108, 112, 104, 92, 96, 82, 83, 86, 84, 72, 60, 64,
  48, 44, 52, 50, 38, 41, 28, 33, 22, 27, 21, 26, 31, 25, 28, 18, 22, 12,
];

export function BrandHeader() {
  const isShort = useWindowDimensions().height < MIN_TALL_SCREEN_HEIGHT;
  return (
    <View style={[styles.header, isShort && styles.shortHeader]}>
      <View aria-hidden style={[styles.art, isShort && styles.faintArt]}>
        <Svg
          height={ART_HEIGHT}
          preserveAspectRatio="none"
          viewBox={`0 0 ${ART_WIDTH} ${ART_HEIGHT}`}
          width="100%"
        >
          <LinePath
            fillToY={ART_HEIGHT}
            points={ART_YS.map((y, index) => [(index * ART_WIDTH) / (ART_YS.length - 1), y])}
            tone="accent"
          />
        </Svg>
      </View>
      <Logo size={64} />
      <Text role="heading" style={styles.name} variant="hero">
        Evenkeel
      </Text>
      <Text color="muted" variant="bodyLarge">
        Write your trading plan. Trade it.{'\n'}See what sticking to it is worth.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  art: { left: -GUTTER, opacity: 0.6, position: 'absolute', right: -GUTTER, top: 0 },
  faintArt: { opacity: 0.2 },
  header: { gap: Spacing.xs, paddingBottom: Spacing.md, paddingTop: 136 },
  shortHeader: { paddingTop: Spacing.lg },
  name: { marginTop: Spacing.sm },
});
