import { SymbolView } from 'expo-symbols';
import { Platform, useWindowDimensions, View } from 'react-native';

import { Icons, type IconName } from '@/constants/icons';
import { Colors, type ColorName } from '@/constants/theme';

type IconProps = { color?: ColorName; name: IconName; size?: number };

export function Icon({ color = 'text', name, size = 20 }: IconProps) {
  const { android, ios } = Icons[name];
  const { fontScale } = useWindowDimensions();
  // Android draws a symbol as text, which would outgrow its box with the system's font size.
  const glyphSize = Platform.OS === 'android' ? size / fontScale : size;
  return (
    <View aria-hidden>
      <SymbolView
        name={{ android, ios, web: android }}
        size={glyphSize}
        style={{ height: size, width: size }}
        tintColor={Colors[color]}
      />
    </View>
  );
}
