import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TOUCH_TARGET, type Tone } from '@/constants/theme';

type TextButtonProps = { isDisabled?: boolean; label: string; onPress: () => void; tone?: Tone };

export function TextButton({ isDisabled, label, onPress, tone = 'accent' }: TextButtonProps) {
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={styles.button}>
      <Text color={tone} variant="control">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
});
