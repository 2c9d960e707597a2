import SystemDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ComponentType } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';

export type DateTimePickerProps = {
  initialValue: Date;
  mode: 'date' | 'time';
  onClose: () => void;
  onPick: (value: Date) => void;
  timezone: string;
  title: string;
};

/** Open while it is mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;

export function NativeDateTimePicker({
  initialValue,
  mode,
  onClose,
  onPick,
  timezone,
  title,
}: DateTimePickerProps) {
  const [value, setValue] = useState(initialValue);
  const shared = { mode, timeZoneName: timezone, value };

  if (Platform.OS === 'android') {
    return (
      <SystemDateTimePicker {...shared} onDismiss={onClose} onValueChange={(_event, date) => onPick(date)} />
    );
  }
  return (
    <Sheet
      footer={<Button label="Done" onPress={() => onPick(value)} />}
      isVisible
      onClose={onClose}
      title={title}
    >
      <SystemDateTimePicker
        {...shared}
        display={mode === 'date' ? 'inline' : 'spinner'}
        onValueChange={(_event, date) => setValue(date)}
        themeVariant="dark"
      />
    </Sheet>
  );
}
