import { ActivityIndicator } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Colors } from '@/constants/theme';
import { openSubscriptionPage, STORE_NAMES } from '@/features/billing/stores';
import { describeSubscription } from '@/features/billing/subscriptionStatus';
import { usePurchaseFlow } from '@/features/billing/usePurchaseFlow';
import { useAccount } from '@/hooks/useAccount';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useGetEntitlementQuery } from '@/services/api/generated';

export function SubscriptionSection() {
  const { timezone } = useAccount();
  const isOffline = useIsOffline();
  const subscription = useCachedQuery(useGetEntitlementQuery()).data?.subscription;
  const status = subscription && describeSubscription(subscription, timezone);
  const { activeAction, notice, restorePurchases } = usePurchaseFlow();

  return (
    <>
      <SectionHeader title="Subscription" />
      <ListCard>
        {status && (
          <ListRow
            subtitle={status.detail}
            title="Pro, monthly"
            trailing={<Badge label={status.label} tone={status.tone} />}
          />
        )}
        {subscription && (
          <ListRow
            onPress={() => openSubscriptionPage(subscription.store)}
            subtitle={`Change or cancel in ${STORE_NAMES[subscription.store]}`}
            title="Manage subscription"
            trailing={<Icon color="muted" name="externalLink" size={18} />}
          />
        )}
        <ListRow
          isDisabled={isOffline || activeAction !== null}
          onPress={restorePurchases}
          title="Restore purchases"
          trailing={activeAction ? <ActivityIndicator color={Colors.muted} /> : undefined}
        />
      </ListCard>
      {notice && <Notice message={notice.message} tone={notice.tone} />}
    </>
  );
}
