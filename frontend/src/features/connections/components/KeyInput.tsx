import * as Clipboard from 'expo-clipboard';
import { useController, type Control } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';
import { SelectField } from '@/components/ui/SelectField';
import { TextButton } from '@/components/ui/TextButton';
import type { KeyValues } from '@/features/connections/keyForm';
import type { KeyField } from '@/services/api/generated';

type KeyInputProps = { control: Control<KeyValues>; field: KeyField };

/** One input of a venue's form, as the server describes it. */
export function KeyInput({ control, field: { hint, inputType, label, name, options } }: KeyInputProps) {
  const { field, fieldState } = useController({ control, name });

  async function pasteValue() {
    const text = await Clipboard.getStringAsync();
    if (text) field.onChange(text.trim());
  }

  if (inputType === 'choice') {
    return (
      <SelectField
        error={fieldState.error?.message}
        label={label}
        onChange={field.onChange}
        options={options}
        value={field.value}
      />
    );
  }
  return (
    <FormTextField
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      control={control}
      hint={hint ?? undefined}
      inputMode={inputType === 'digits' ? 'numeric' : 'text'}
      label={label}
      multiline={inputType === 'multiline'}
      name={name}
      secureTextEntry={inputType === 'secret'}
      trailing={<TextButton label="Paste" onPress={() => void pasteValue()} />}
    />
  );
}
