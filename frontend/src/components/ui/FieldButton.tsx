import { Keyboard, StyleSheet } from 'react-native';

import { Field, type FieldProps } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { Spacing, TOUCH_TARGET } from '@/constants/theme';

type FieldButtonProps = FieldProps & {
  icon?: IconName;
  onPress: () => void;
  placeholder?: string;
  text?: string;
};

/** An input that opens a picker. */
export function FieldButton({
  icon = 'chevronDown',
  onPress,
  placeholder = 'Choose',
  text,
  ...field
}: FieldButtonProps) {
  function openPicker() {
    // Otherwise the field that had the focus takes it back, and scrolls into view, when the picker closes.
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${text ?? placeholder}`}
        onPress={openPicker}
        style={styles.button}
      >
        <Text color={text ? 'text' : 'muted'} style={styles.text} variant="bodyLarge">
          {text ?? placeholder}
        </Text>
        <Icon color="muted" name={icon} size={18} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: Spacing.sm, minHeight: TOUCH_TARGET },
  text: { flex: 1, paddingVertical: Spacing.sm },
});
