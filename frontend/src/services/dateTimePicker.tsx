import SystemDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ComponentType } from 'react';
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

export function NativeDateTimePicker(props: DateTimePickerProps) {
  return Platform.OS === 'android' ? <AndroidDialog {...props} /> : <IosSheet {...props} />;
}

/** Opens the dialog once. The library's component would reset the selection whenever a callback changes. */
function AndroidDialog({ initialValue, mode, onClose, onPick, timezone }: DateTimePickerProps) {
  const handleDismiss = useEffectEvent(onClose);
  const handlePick = useEffectEvent(onPick);

  useEffect(() => {
    DateTimePickerAndroid.open({
      is24Hour: true,
      mode,
      onDismiss: () => handleDismiss(),
      onValueChange: (_event, date) => handlePick(date),
      timeZoneName: timezone,
      value: initialValue,
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [initialValue, mode, timezone]);

  return null;
}

function IosSheet({ initialValue, mode, onClose, onPick, timezone, title }: DateTimePickerProps) {
  const [value, setValue] = useState(initialValue);
  return (
    <Sheet
      footer={<Button label="Done" onPress={() => onPick(value)} />}
      isVisible
      onClose={onClose}
      title={title}
    >
      <SystemDateTimePicker
        display={mode === 'date' ? 'inline' : 'spinner'}
        mode={mode}
        onValueChange={(_event, date) => setValue(date)}
        themeVariant="dark"
        timeZoneName={timezone}
        value={value}
      />
    </Sheet>
  );
}
