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
  /** Shares the width of its row with its neighbours, in place of a fixed padding. */
  isStretched?: boolean;
  label: string;
  onPress: () => void;
  /** The colour while selected. */
  tone?: Tone;
};

export function Chip({
  icon,
  isDisabled,
  isSelected = false,
  isStretched,
  label,
  onPress,
  tone = 'accent',
}: ChipProps) {
  const color = isSelected ? tone : 'muted';
  return (
    <Touchable
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, isStretched && styles.stretchedTarget]}
    >
      <View
        style={[
          styles.chip,
          isStretched && styles.stretchedChip,
          isSelected && { backgroundColor: getTint(tone), borderColor: Colors[tone] },
        ]}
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
  stretchedChip: { paddingHorizontal: 2 },
  stretchedTarget: { flexGrow: 1 },
  target: { justifyContent: 'center', minHeight: TOUCH_TARGET },
});
