import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Touchable } from '@/components/ui/Touchable';
import { Colors, getTint, Radii, TOUCH_TARGET } from '@/constants/theme';

const THUMB_TRAVEL = 20;

type ToggleProps = { isDisabled?: boolean; isOn: boolean; label: string; onChange: (isOn: boolean) => void };

export function Toggle({ isDisabled, isOn, label, onChange }: ToggleProps) {
  return (
    <Touchable
      aria-checked={isOn}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      role="switch"
      style={styles.target}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View
          style={[
            styles.thumb,
            {
              transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
              transitionDuration: 140,
              transitionProperty: 'transform',
            },
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: TOUCH_TARGET },
  thumb: { backgroundColor: Colors.text, borderRadius: Radii.pill, height: 24, width: 24 },
  track: { backgroundColor: getTint('muted', 0.3), borderRadius: Radii.pill, padding: 2, width: 48 },
  trackOn: { backgroundColor: Colors.accent },
});
