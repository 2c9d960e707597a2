import { useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Text, type TextProps } from '@/components/ui/Text';
import { estimateTextWidth, useFontScale } from '@/components/ui/textMetrics';
import { TextStyles } from '@/constants/theme';

const MIN_RENDERED_FONT_SIZE = 17;

type FittedTextProps = Omit<TextProps, 'children' | 'style'> & {
  children: string;
  /** In a row, pass `flex: 1`. */
  style?: StyleProp<ViewStyle>;
  variant: 'hero' | 'largeTitle' | 'title';
};

/** A title or a lead figure that shrinks to fit one line. It wraps only at the smallest size. */
export function FittedText({ style, ...text }: FittedTextProps) {
  const [width, setWidth] = useState(Infinity);
  const fontScale = useFontScale();
  const scale = Math.min(1, width / estimateTextWidth(text.children, text.variant, fontScale));
  const fontSize = Math.max(MIN_RENDERED_FONT_SIZE / fontScale, TextStyles[text.variant].fontSize * scale);
  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={style}>
      <Text style={{ fontSize: Math.floor(fontSize), lineHeight: Math.round(fontSize * 1.22) }} {...text} />
    </View>
  );
}
