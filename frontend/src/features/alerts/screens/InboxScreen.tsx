import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useListInboxPagesInfiniteQuery } from '@/features/alerts/alertsApi';
import { AlertsLocked } from '@/features/alerts/components/AlertsLocked';
import { InboxRow } from '@/features/alerts/components/InboxRow';
import { useOpenInboxItem } from '@/features/alerts/useOpenInboxItem';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { PagedList } from '@/features/shared/PagedList';
import { useAccount } from '@/hooks/useAccount';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useGetInboxStatusQuery, useMarkInboxReadMutation } from '@/services/api/generated';

export function InboxScreen() {
  const isOffline = useIsOffline();
  const openItem = useOpenInboxItem();
  const [markRead, marking] = useMarkInboxReadMutation();
  const unreadCount = useCachedQuery(useGetInboxStatusQuery()).data?.unreadCount ?? 0;
  const result = useListInboxPagesInfiniteQuery();

  return (
    <Screen
      actions={
        <>
          {unreadCount > 0 && (
            <IconButton
              icon="check"
              isDisabled={isOffline || marking.isLoading}
              label="Mark all as read"
              onPress={() => markRead({ inboxSelection: {} })}
            />
          )}
          <IconButton color="accent" icon="settings" label="Manage alerts" onPress={openAlerts} />
        </>
      }
      isScrollable={false}
      subtitle={unreadCount > 0 ? `${unreadCount} unread` : undefined}
      title="Inbox"
    >
      <ErrorNotice error={marking.error} />
      <PagedList
        emptyState={<EmptyInbox />}
        renderRow={(item) => <InboxRow item={item} onPress={() => openItem(item)} />}
        result={result}
      />
    </Screen>
  );
}

function openAlerts() {
  router.push('/alerts');
}

function EmptyInbox() {
  if (!useAccount().limits.hasAlerts) return <AlertsLocked />;
  return (
    <EmptyState
      action={{ label: 'Set up alerts', onPress: openAlerts }}
      icon="bell"
      message="Your alerts, morning briefings and weekly reviews arrive here."
      title="Nothing yet"
    />
  );
}
