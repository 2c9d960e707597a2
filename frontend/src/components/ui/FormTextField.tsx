import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';

export type FormTextFieldProps<Values extends FieldValues, Output> = TextFieldProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** A `TextField` bound to a react-hook-form field. For a number, pass `inputMode="decimal"`. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { onBlur, onChange, ref, value },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      error={fieldState.error?.message}
      onBlur={onBlur}
      onChangeText={onChange}
      ref={ref}
      value={value}
      {...props}
    />
  );
}
