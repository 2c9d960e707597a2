import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useIsVeryNarrow } from '@/components/ui/textMetrics';
import { Spacing } from '@/constants/theme';
import { STORE_NAMES } from '@/features/billing/stores';
import { usePurchaseFlow } from '@/features/billing/usePurchaseFlow';
import { useOpenLegalPage } from '@/features/shared/useOpenLegalPage';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { PricedProduct } from '@/services/billing';
import { useServices } from '@/services/services';
import { goBack } from '@/utils/navigation';

type PaywallFooterProps = {
  /** Undefined until the store has sent its prices. */
  product?: PricedProduct;
};

export function PaywallFooter({ product }: PaywallFooterProps) {
  const { billing } = useServices();
  const isOffline = useIsOffline();
  const restoreLabel = useIsVeryNarrow() ? 'Restore' : 'Restore purchases';
  const openLegalPage = useOpenLegalPage();
  const { activeAction, buyProduct, notice, restorePurchases } = usePurchaseFlow(goBack);
  const isDisabled = isOffline || activeAction !== null;
  const isPack = product?.kind === 'pack';

  return (
    <>
      {notice && <Notice message={notice.message} tone={notice.tone} />}
      {product && !notice?.isAwaitingGrant && (
        <Text align="center" color="muted" variant="caption">
          {isPack
            ? `${product.displayPrice} once. It doesn’t renew.`
            : `Renews at ${product.displayPrice} a month until you cancel in ${STORE_NAMES[billing.store]}, at least a day before it renews.`}
        </Text>
      )}
      <View style={styles.actions}>
        {notice?.isAwaitingGrant ? (
          <Button label="Done" onPress={goBack} variant="secondary" />
        ) : (
          <Button
            isDisabled={isDisabled || !product}
            isLoading={activeAction === 'buy'}
            label={isPack ? `Buy ${product.reportCount} reports` : product ? 'Subscribe' : 'Continue'}
            onPress={() => product && buyProduct(product)}
          />
        )}
        <Row gap="lg" isWrapping style={styles.links}>
          <TextButton
            isDisabled={isDisabled}
            label={activeAction === 'restore' ? 'Restoring…' : restoreLabel}
            onPress={restorePurchases}
            tone="muted"
          />
          <TextButton label="Terms" onPress={() => openLegalPage('terms')} tone="muted" />
          <TextButton label="Privacy" onPress={() => openLegalPage('privacy')} tone="muted" />
        </Row>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin offsets the height of the links' touch targets.
  actions: { marginBottom: -Spacing.md },
  links: { justifyContent: 'center', rowGap: 0 },
});
