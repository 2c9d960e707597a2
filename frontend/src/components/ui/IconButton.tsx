import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { Colors, Radii, TOUCH_TARGET, type ColorName } from '@/constants/theme';

type IconButtonProps = {
  color?: ColorName;
  /** Shows a dot, for something unread or an active filter. */
  hasDot?: boolean;
  icon: IconName;
  isDisabled?: boolean;
  label: string;
  onPress: () => void;
  /** `filled` uses `color` as the background; `plain` has no surface. */
  variant?: 'outlined' | 'filled' | 'plain';
};

export function IconButton({
  color = 'text',
  hasDot,
  icon,
  isDisabled,
  label,
  onPress,
  variant = 'outlined',
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'outlined' && styles.outlined,
        variant === 'filled' && { backgroundColor: Colors[color] },
      ]}
    >
      <Icon color={variant === 'filled' ? 'background' : color} name={icon} size={22} />
      {hasDot && <View style={styles.dot} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: Radii.card,
    height: TOUCH_TARGET,
    justifyContent: 'center',
    width: TOUCH_TARGET,
  },
  dot: {
    backgroundColor: Colors.accent,
    borderRadius: 4,
    height: 8,
    position: 'absolute',
    right: 7,
    top: 7,
    width: 8,
  },
  outlined: { backgroundColor: Colors.tile, borderColor: Colors.border, borderWidth: 1 },
});
