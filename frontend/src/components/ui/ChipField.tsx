import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

type ChipFieldProps = { children: ReactNode; label: string };

/** A form's label over chips, whose touch targets provide the spacing. */
export function ChipField({ children, label }: ChipFieldProps) {
  return (
    <View>
      <Text color="muted" variant="captionStrong">
        {label}
      </Text>
      {children}
    </View>
  );
}
