import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

const DAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** In `days`, 1 is Monday and 7 is Sunday. */
type WeekdayPickerProps = { days: number[]; error?: string; onChange: (days: number[]) => void };

export function WeekdayPicker({ days, error, onChange }: WeekdayPickerProps) {
  const toggleDay = (day: number) =>
    onChange(
      days.includes(day) ? days.filter((other) => other !== day) : [...days, day].sort((a, b) => a - b),
    );
  return (
    <>
      <Row gap="xs" isWrapping>
        {DAY_NAMES.map((name, index) => (
          <Chip
            isSelected={days.includes(index + 1)}
            key={name}
            label={name}
            onPress={() => toggleDay(index + 1)}
          />
        ))}
      </Row>
      {error && (
        <Text color="danger" role="alert" variant="caption">
          {error}
        </Text>
      )}
    </>
  );
}
