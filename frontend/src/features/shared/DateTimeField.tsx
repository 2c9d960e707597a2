import { useState } from 'react';

import type { FieldProps } from '@/components/ui/Field';
import { FieldButton } from '@/components/ui/FieldButton';
import { useServices } from '@/services/services';
import { formatDate, formatTime, getLocalDate } from '@/utils/dates';

type DateTimeFieldProps = FieldProps & {
  /** Which part of `value` the field edits; the other part is kept. */
  mode: 'date' | 'time';
  onChange: (value: Date) => void;
  timezone: string;
  value: Date | null;
};

export function DateTimeField({ mode, onChange, timezone, value, ...field }: DateTimeFieldProps) {
  const { DateTimePicker } = useServices();
  const [pickerValue, setPickerValue] = useState<Date | null>(null);
  const formatValue = (date: Date) =>
    mode === 'date' ? formatDate(getLocalDate(date, timezone)) : formatTime(date, timezone);

  return (
    <>
      <FieldButton
        icon={mode === 'date' ? 'calendar' : 'clock'}
        onPress={() => setPickerValue(value ?? new Date())}
        text={value ? formatValue(value) : undefined}
        {...field}
      />
      {pickerValue && (
        <DateTimePicker
          initialValue={pickerValue}
          mode={mode}
          onClose={() => setPickerValue(null)}
          onPick={(date) => {
            setPickerValue(null);
            onChange(date);
          }}
          timezone={timezone}
          title={field.label}
        />
      )}
    </>
  );
}
