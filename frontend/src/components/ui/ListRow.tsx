import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { Spacing, type ColorName } from '@/constants/theme';

type ListRowProps = {
  isDisabled?: boolean;
  leading?: ReactNode;
  onPress?: () => void;
  subtitle?: ReactNode;
  title: ReactNode;
  titleColor?: ColorName;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  /** Muted text at the end of the row, such as a setting's value. */
  value?: string;
};

export function ListRow({
  isDisabled,
  leading,
  onPress,
  subtitle,
  title,
  titleColor,
  trailing,
  value,
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text color={titleColor} variant="strong">
          {title}
        </Text>
        {subtitle ? (
          <Text color="muted" variant="caption">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text align="right" color="muted" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing ?? (onPress && <Icon color="muted" name="chevronRight" size={18} />)}
    </>
  );
  return onPress ? (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: Spacing.md, minHeight: 54, paddingVertical: 10 },
  texts: { flex: 1, gap: 1 },
  value: { maxWidth: '50%' },
});
