import { tz } from '@date-fns/tz';
import { isValid, parse } from 'date-fns';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import type { DateTimePickerProps } from '@/services/dateTimePicker';
import { formatInstant } from '@/utils/dates';

/** Takes the date as "yyyy-MM-dd" or the time as "HH:mm", in a field labelled "Value". */
export function TypedDateTimePicker({
  initialValue,
  mode,
  onClose,
  onPick,
  timezone,
  title,
}: DateTimePickerProps) {
  const date = formatInstant(initialValue, 'yyyy-MM-dd', timezone);
  const time = formatInstant(initialValue, 'HH:mm', timezone);
  const [text, setText] = useState(mode === 'date' ? date : time);
  const value = parse(
    mode === 'date' ? `${text} ${time}` : `${date} ${text}`,
    'yyyy-MM-dd HH:mm',
    initialValue,
    { in: tz(timezone) },
  );

  return (
    <Sheet
      footer={
        <Button isDisabled={!isValid(value)} label="Done" onPress={() => onPick(new Date(value.getTime()))} />
      }
      isVisible
      onClose={onClose}
      title={title}
    >
      <TextField label="Value" onChangeText={setText} value={text} />
    </Sheet>
  );
}
