import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { Field, type FieldProps } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/constants/icons';
import { Colors, Fonts, MAX_FONT_SCALE, Spacing } from '@/constants/theme';

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'style'> & {
    icon?: IconName;
    inputStyle?: TextInputProps['style'];
    ref?: Ref<TextInput>;
    /** A unit or a button after the text. */
    trailing?: ReactNode;
  };

export function TextField({
  error,
  hint,
  icon,
  inputStyle,
  isLabelHidden,
  label,
  onBlur,
  onFocus,
  style,
  trailing,
  ...input
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      error={error}
      hint={hint}
      isFocused={isFocused}
      isLabelHidden={isLabelHidden}
      label={label}
      style={style}
    >
      {icon && <Icon color="muted" name={icon} />}
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        placeholder={isLabelHidden ? label : undefined}
        placeholderTextColor={Colors.muted}
        // The number pads of iOS have no return key. With `returnKeyType` they get a Done button.
        returnKeyType={input.multiline ? undefined : 'done'}
        selectionColor={Colors.accent}
        style={[styles.input, inputStyle]}
        // The keyboard stays open while the focus moves to the next field.
        submitBehavior={input.returnKeyType === 'next' ? 'submit' : undefined}
        {...input}
      />
      {trailing}
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    color: Colors.text,
    flex: 1,
    fontFamily: Fonts.regular,
    fontSize: 15,
    maxHeight: 140,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingVertical: Spacing.md,
    textAlignVertical: 'top',
  },
});
