import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedText } from '@/components/ui/FittedText';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useIsNarrow } from '@/components/ui/textMetrics';
import { GUTTER, Spacing } from '@/constants/theme';
import { goBack } from '@/utils/navigation';

export type ScreenHeaderProps = {
  /** Icon buttons or a badge at the end of the header. */
  actions?: ReactNode;
  /** A tab has a large title and no back button. */
  isTab?: boolean;
  subtitle?: string;
  title: string;
};

export function ScreenHeader({ actions, isTab, subtitle, title }: ScreenHeaderProps) {
  const isNarrow = useIsNarrow();
  return (
    <Row gap="md" style={styles.header}>
      {!isTab && <IconButton icon="back" label="Back" onPress={goBack} />}
      <View style={styles.titles}>
        <FittedText numberOfLines={2} role="heading" variant={isTab ? 'largeTitle' : 'title'}>
          {title}
        </FittedText>
        {subtitle ? (
          <Text color="muted" numberOfLines={2} variant={isTab && !isNarrow ? 'body' : 'caption'}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions ? <Row>{actions}</Row> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: Spacing.md, paddingHorizontal: GUTTER, paddingTop: Spacing.sm },
  titles: { flex: 1 },
});
