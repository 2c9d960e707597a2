import { SymbolView } from 'expo-symbols';
import { View } from 'react-native';

import { Icons, type IconName } from '@/constants/icons';
import { Colors, type ColorName } from '@/constants/theme';

type IconProps = { color?: ColorName; name: IconName; size?: number };

export function Icon({ color = 'text', name, size = 20 }: IconProps) {
  const { android, ios } = Icons[name];
  return (
    <View aria-hidden>
      <SymbolView name={{ android, ios, web: android }} size={size} tintColor={Colors[color]} />
    </View>
  );
}
