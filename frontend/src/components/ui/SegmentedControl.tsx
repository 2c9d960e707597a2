import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsVeryNarrow } from '@/components/ui/textMetrics';
import { Touchable } from '@/components/ui/Touchable';
import { Colors, Radii, Spacing, type Tone } from '@/constants/theme';

type SegmentedControlProps<Value extends string> = {
  label: string;
  onChange: (value: Value) => void;
  options: readonly { isLocked?: boolean; label: string; tone?: Tone; value: Value }[];
  value: Value | undefined;
};

export function SegmentedControl<Value extends string>({
  label,
  onChange,
  options,
  value,
}: SegmentedControlProps<Value>) {
  const isVeryNarrow = useIsVeryNarrow();
  return (
    <View aria-label={label} role="tablist" style={styles.track}>
      {options.map(({ tone = 'accent', ...option }) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            aria-selected={isSelected}
            hitSlop={{ bottom: Spacing.xs, top: Spacing.xs }}
            key={option.value}
            onPress={() => onChange(option.value)}
            role="tab"
            style={[
              styles.segment,
              isSelected && { backgroundColor: Colors.card, borderColor: Colors[tone] },
            ]}
          >
            {option.isLocked && <Icon color="muted" name="lock" size={12} />}
            <Text
              color={isSelected ? tone : 'muted'}
              numberOfLines={1}
              variant={isVeryNarrow ? 'micro' : 'control'}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: {
    alignItems: 'center',
    borderColor: 'transparent',
    borderRadius: Radii.pill,
    borderWidth: 1,
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    gap: 2,
    justifyContent: 'center',
    minHeight: 36,
    paddingHorizontal: Spacing.xs,
  },
  track: {
    backgroundColor: Colors.tile,
    borderRadius: Radii.pill,
    flexDirection: 'row',
    padding: Spacing.xs,
  },
});
