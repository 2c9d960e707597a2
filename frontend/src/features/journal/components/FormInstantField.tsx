import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { FieldPair } from '@/features/journal/components/FieldPair';
import { DateTimeField } from '@/features/shared/DateTimeField';
import { useAccount } from '@/hooks/useAccount';

type FormInstantFieldProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  /** Precedes "date" and "time" in the two labels. */
  label: string;
  name: FieldPath<Values>;
  onChange?: (value: Date) => void;
};

/** The date and the time of one form value, in the user's time zone. */
export function FormInstantField<Values extends FieldValues, Output>({
  control,
  label,
  name,
  onChange,
}: FormInstantFieldProps<Values, Output>) {
  const { timezone } = useAccount();
  const { field, fieldState } = useController({ control, name });

  function handleChange(value: Date) {
    field.onChange(value);
    onChange?.(value);
  }

  const shared = { onChange: handleChange, timezone, value: field.value };
  return (
    <FieldPair>
      <DateTimeField error={fieldState.error?.message} label={`${label} date`} mode="date" {...shared} />
      <DateTimeField label={`${label} time`} mode="time" {...shared} />
    </FieldPair>
  );
}
