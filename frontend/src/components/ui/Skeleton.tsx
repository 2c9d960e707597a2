import { StyleSheet, type DimensionValue } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { Colors, Radii } from '@/constants/theme';

const PULSE = {
  animationDirection: 'alternate',
  animationDuration: 800,
  animationIterationCount: 'infinite',
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
} as const;

type SkeletonProps = { height: DimensionValue; isRound?: boolean; width?: DimensionValue };

export function Skeleton({ height, isRound, width }: SkeletonProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[styles.block, { height, width }, isRound && styles.round, !isMotionReduced && PULSE]}
    />
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: Colors.elevated, borderRadius: Radii.tile },
  round: { borderRadius: Radii.pill },
});
