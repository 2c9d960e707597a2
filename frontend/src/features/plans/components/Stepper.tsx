import { Big } from 'big.js';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { Fonts, Spacing } from '@/constants/theme';
import { playSelectionHaptic } from '@/utils/haptics';
import { parseDecimal } from '@/utils/numbers';

type StepperProps = {
  error?: string;
  hint?: string;
  isInteger?: boolean;
  isLabelHidden?: boolean;
  label: string;
  maximum: number | null;
  minimum: number | null;
  onChange: (text: string) => void;
  step: number;
  suffix?: string;
  text: string;
};

/** A number that is typed, or moved to the next multiple of `step`. */
export function Stepper(props: StepperProps) {
  const { error, hint, isInteger, isLabelHidden, label, maximum, minimum, onChange, step, suffix, text } =
    props;
  const value = Big(parseDecimal(text) ?? minimum ?? 0);

  function moveValue(direction: 1 | -1) {
    const stepCount = value.div(step).toNumber();
    const nextCount = direction === 1 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
    const next = Big(nextCount).times(step).toNumber();
    playSelectionHaptic();
    onChange(Big(Math.min(Math.max(next, minimum ?? -Infinity), maximum ?? Infinity)).toFixed());
  }

  return (
    <View style={styles.stepper}>
      {!isLabelHidden && (
        <Text aria-hidden color="muted" variant="captionStrong">
          {label}
        </Text>
      )}
      <View style={styles.row}>
        <View style={styles.button}>
          <IconButton
            icon="subtract"
            isDisabled={minimum !== null && value.lte(minimum)}
            label={`Decrease ${label}`}
            onPress={() => moveValue(-1)}
          />
        </View>
        <TextField
          error={error}
          hint={hint}
          // The decimal keypad of iOS has no minus sign.
          keyboardType={
            (minimum ?? 0) < 0 ? 'numbers-and-punctuation' : isInteger ? 'number-pad' : 'decimal-pad'
          }
          inputStyle={[styles.input, { textAlign: suffix ? 'right' : 'center' }]}
          isLabelHidden
          label={label}
          maxLength={16}
          onChangeText={onChange}
          selectTextOnFocus
          style={styles.field}
          trailing={
            suffix ? (
              <Text color="muted" isNumeric style={styles.suffix}>
                {suffix}
              </Text>
            ) : null
          }
          value={text}
        />
        <View style={styles.button}>
          <IconButton
            icon="add"
            isDisabled={maximum !== null && value.gte(maximum)}
            label={`Increase ${label}`}
            onPress={() => moveValue(1)}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  button: { paddingTop: 2 },
  field: { flex: 1 },
  input: { fontFamily: Fonts.heavy, fontSize: 17, minWidth: 52 },
  row: { alignItems: 'flex-start', flexDirection: 'row', gap: Spacing.sm },
  stepper: { gap: 6 },
  suffix: { flexShrink: 1, minWidth: '42%' },
});
