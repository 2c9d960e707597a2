import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { Colors, getTint, Radii, Spacing, TOUCH_TARGET, type Tone } from '@/constants/theme';

type ChipProps = {
  icon?: IconName;
  isDisabled?: boolean;
  isSelected?: boolean;
  label: string;
  onPress: () => void;
  /** The colour while selected. */
  tone?: Tone;
};

export function Chip({ icon, isDisabled, isSelected = false, label, onPress, tone = 'accent' }: ChipProps) {
  const color = isSelected ? tone : 'muted';
  return (
    <Touchable
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[styles.chip, isSelected && { backgroundColor: getTint(tone), borderColor: Colors[tone] }]}
      >
        {icon && <Icon color={color} name={icon} size={14} />}
        <Text color={color} numberOfLines={1} variant="captionStrong">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    borderColor: Colors.border,
    borderRadius: Radii.pill,
    borderWidth: 1,
    flexDirection: 'row',
    gap: Spacing.xs,
    justifyContent: 'center',
    minHeight: 32,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: Spacing.md,
  },
  target: { justifyContent: 'center', minHeight: TOUCH_TARGET },
});
