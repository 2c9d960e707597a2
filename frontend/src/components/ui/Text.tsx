import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { Colors, MAX_FONT_SCALE, TextStyles, type ColorName } from '@/constants/theme';

export type TextProps = NativeTextProps & {
  align?: 'center' | 'right';
  color?: ColorName;
  /** Gives every digit the same width. Set it on figures. */
  isNumeric?: boolean;
  variant?: keyof typeof TextStyles;
};

export function Text({ align, color = 'text', isNumeric, style, variant = 'body', ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TextStyles[variant],
        { color: Colors[color], textAlign: align },
        isNumeric && styles.numeric,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  numeric: { fontVariant: ['tabular-nums'] },
});
