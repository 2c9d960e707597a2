import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { Colors, getTint, Spacing } from '@/constants/theme';
import type { PricedProduct } from '@/services/billing';

type ProductOptionProps = { isSelected: boolean; onSelect: () => void; product: PricedProduct };

export function ProductOption({ isSelected, onSelect, product }: ProductOptionProps) {
  const isPack = product.kind === 'pack';
  return (
    <Touchable aria-checked={isSelected} onPress={onSelect} role="radio">
      <Card style={[styles.card, isSelected && styles.selected]}>
        <ListRow
          leading={
            <Icon color={isSelected ? 'accent' : 'muted'} name={isSelected ? 'checkCircle' : 'circle'} />
          }
          subtitle={isPack ? 'One payment, no expiry' : 'Cancel any time'}
          title={isPack ? `${product.reportCount} reports` : 'Pro, monthly'}
          trailing={
            <Text isNumeric variant="heading">
              {product.displayPrice}
            </Text>
          }
        />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: Spacing.xs / 2 },
  selected: { backgroundColor: getTint('accent'), borderColor: Colors.accent },
});
