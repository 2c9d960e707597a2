import { useState } from 'react';

import type { FieldProps } from '@/components/ui/Field';
import { FieldButton } from '@/components/ui/FieldButton';
import { OptionSheet, type Option } from '@/components/ui/OptionSheet';

type SelectFieldProps<Value> = FieldProps & {
  onChange: (value: Value) => void;
  options: readonly Option<Value>[];
  placeholder?: string;
  value: Value | undefined;
};

export function SelectField<Value extends string | number | null>({
  onChange,
  options,
  value,
  ...field
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FieldButton
        onPress={() => setIsOpen(true)}
        text={options.find((option) => option.value === value)?.label}
        {...field}
      />
      <OptionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        onSelect={onChange}
        options={options}
        title={field.label}
        value={value}
      />
    </>
  );
}
