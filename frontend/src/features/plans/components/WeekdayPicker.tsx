import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { Colors, getTint, Radii, TOUCH_TARGET } from '@/constants/theme';

const DAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

/** In `days`, 1 is Monday and 7 is Sunday. */
type WeekdayPickerProps = { days: number[]; error?: string; onChange: (days: number[]) => void };

export function WeekdayPicker({ days, error, onChange }: WeekdayPickerProps) {
  const toggleDay = (day: number) =>
    onChange(
      days.includes(day) ? days.filter((other) => other !== day) : [...days, day].sort((a, b) => a - b),
    );
  return (
    <>
      <Row gap="xs">
        {DAY_NAMES.map((name, index) => {
          const isSelected = days.includes(index + 1);
          return (
            <Touchable
              aria-checked={isSelected}
              aria-label={name}
              key={name}
              onPress={() => toggleDay(index + 1)}
              role="checkbox"
              style={[styles.day, isSelected && styles.selectedDay]}
            >
              <Text color={isSelected ? 'accent' : 'muted'} variant="captionStrong">
                {name.slice(0, 2)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      {error && (
        <Text color="danger" role="alert" variant="caption">
          {error}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  day: {
    alignItems: 'center',
    borderColor: Colors.border,
    borderRadius: Radii.tile,
    borderWidth: 1,
    flex: 1,
    height: TOUCH_TARGET,
    justifyContent: 'center',
  },
  selectedDay: { backgroundColor: getTint('accent'), borderColor: Colors.accent },
});
