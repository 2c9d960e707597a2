import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { Spacing } from '@/constants/theme';
import type { AssetSummary } from '@/services/api/generated';

type AssetRowProps = {
  /** Buttons at the end of the row, outside its pressable area. */
  action?: ReactNode;
  asset: Pick<AssetSummary, 'displaySymbol' | 'name'>;
  onPress?: () => void;
  /** Replaces the asset's name. */
  subtitle?: ReactNode;
  trailing?: ReactNode;
};

export function AssetRow({ action, asset, onPress, subtitle = asset.name, trailing }: AssetRowProps) {
  const content = (
    <>
      <Avatar name={asset.displaySymbol} />
      <View style={styles.texts}>
        <Text adjustsFontSizeToFit numberOfLines={1} variant="strong">
          {asset.displaySymbol}
        </Text>
        <Text color="muted" numberOfLines={1} variant="caption">
          {subtitle}
        </Text>
      </View>
      {trailing}
    </>
  );

  return (
    <Row gap="xs">
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action ? (
        <Row gap="xs" style={styles.action}>
          {action}
        </Row>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Aligns a plain icon button's glyph with the card's padding.
  action: { marginRight: -Spacing.md },
  content: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: Spacing.md,
    minHeight: 60,
    paddingVertical: Spacing.sm,
  },
  texts: { flex: 1, gap: 1 },
});
