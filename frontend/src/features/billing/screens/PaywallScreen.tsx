import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Text } from '@/components/ui/Text';
import { useIsNarrow } from '@/components/ui/textMetrics';
import { Spacing } from '@/constants/theme';
import { useListPricedProductsQuery } from '@/features/billing/billingApi';
import { BenefitList } from '@/features/billing/components/BenefitList';
import { PaywallFooter } from '@/features/billing/components/PaywallFooter';
import { ProductOption } from '@/features/billing/components/ProductOption';
import { getHeading, listBenefits } from '@/features/billing/paywallWording';
import { openSubscriptionPage } from '@/features/billing/stores';
import { describeSubscription } from '@/features/billing/subscriptionStatus';
import { QueryView } from '@/features/shared/QueryView';
import { useAccount } from '@/hooks/useAccount';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useGetBillingCatalogQuery, useGetEntitlementQuery } from '@/services/api/generated';
import { goBack, type PaywallReason } from '@/utils/navigation';

export function PaywallScreen() {
  const { reason } = useLocalSearchParams<{ reason?: PaywallReason }>();
  const isNarrow = useIsNarrow();
  const account = useAccount();
  const catalog = useCachedQuery(useGetBillingCatalogQuery());
  const prices = useListPricedProductsQuery(catalog.data?.products ?? skipToken);
  const subscription = useGetEntitlementQuery().data?.subscription;
  const [selectedId, setSelectedId] = useState<string>();

  const isPro = account.tier === 'pro';
  const status = subscription && describeSubscription(subscription, account.timezone);
  const canSubscribe = !isPro && !status?.isSuspended;
  const products = prices.data?.filter(({ kind }) => kind === 'pack' || canSubscribe);
  const selectedProduct = products?.find(({ id }) => id === selectedId) ?? products?.[0];
  const { limit, title } = getHeading(reason, account);

  return (
    <Screen footer={<PaywallFooter product={selectedProduct} />}>
      <Row isSpread style={styles.header}>
        <View style={styles.limit}>
          {limit && <Badge label={limit} tone={isPro || reason === 'reports' ? 'analysis' : 'accent'} />}
        </View>
        <IconButton icon="close" label="Close" onPress={goBack} />
      </Row>
      <Text role="heading" variant={isNarrow ? 'title' : 'largeTitle'}>
        {title}
      </Text>
      <QueryView query={catalog} skeleton={<SkeletonRows />}>
        {({ proLimits }) => (
          <>
            {isPro ? (
              <Text color="muted" variant="bodyLarge">
                Evenkeel Pro adds {proLimits.monthlyReportCount} reports each time it renews. A pack is used
                only after those run out.
              </Text>
            ) : (
              <BenefitList benefits={listBenefits(reason, proLimits)} />
            )}
            {subscription && status?.isSuspended && (
              <Notice
                action={{ label: 'Manage', onPress: () => openSubscriptionPage(subscription.store) }}
                message={status.detail}
                tone={status.tone}
              />
            )}
            <QueryView isCompact query={{ ...prices, data: products }} skeleton={<Skeleton height={128} />}>
              {(options) => (
                <View role="radiogroup" style={styles.options}>
                  {options.map((product) => (
                    <ProductOption
                      isSelected={product === selectedProduct}
                      key={product.id}
                      onSelect={() => setSelectedId(product.id)}
                      product={product}
                    />
                  ))}
                </View>
              )}
            </QueryView>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: Spacing.sm },
  limit: { alignItems: 'flex-start', flex: 1 },
  options: { gap: Spacing.sm },
});
