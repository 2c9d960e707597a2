import { Stack } from 'expo-router';

import { Screen } from '@/components/ui/Screen';
import { SkeletonCard } from '@/components/ui/SkeletonCard';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { FreeReportNotice } from '@/features/account/components/FreeReportNotice';
import { InboxListener } from '@/features/alerts/components/InboxListener';
import { DisclaimerScreen } from '@/features/auth/screens/DisclaimerScreen';
import { PurchaseRecovery } from '@/features/billing/components/PurchaseRecovery';
import { SyncWatcher } from '@/features/connections/components/SyncWatcher';
import { OutboxSender } from '@/features/journal/components/OutboxSender';
import { LiveConnection } from '@/features/live/components/LiveConnection';
import { QueryView } from '@/features/shared/QueryView';
import { AccountContext } from '@/hooks/useAccount';
import { useGetAccountQuery } from '@/services/api/generated';
import { selectAccount } from '@/store/account';
import { useAppSelector } from '@/store/hooks';

export function SignedInLayout() {
  const { error, refetch } = useGetAccountQuery();
  const account = useAppSelector(selectAccount);

  if (!account) {
    return (
      <Screen isTab title="Evenkeel">
        <QueryView
          query={{ error, refetch }}
          skeleton={
            <>
              <SkeletonCard height={120} />
              <SkeletonRows />
            </>
          }
        >
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  if (!account.disclaimerAccepted) return <DisclaimerScreen />;
  return (
    <AccountContext value={account}>
      {/* From iOS 26 a swipe anywhere goes back by default, which would take over the panning of a chart. */}
      <Stack screenOptions={{ fullScreenGestureEnabled: false, headerShown: false }} />
      <FreeReportNotice />
      <InboxListener />
      <LiveConnection />
      <OutboxSender />
      <PurchaseRecovery />
      <SyncWatcher />
    </AccountContext>
  );
}
