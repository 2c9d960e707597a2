import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListCardItem } from '@/components/ui/ListCardItem';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Colors, Spacing } from '@/constants/theme';
import { useListInboxPagesInfiniteQuery } from '@/features/alerts/alertsApi';
import { AlertsLocked } from '@/features/alerts/components/AlertsLocked';
import { InboxRow } from '@/features/alerts/components/InboxRow';
import { useOpenInboxItem } from '@/features/alerts/useOpenInboxItem';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { QueryView } from '@/features/shared/QueryView';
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
  const inbox = useCachedQuery(result);
  const items = inbox.data?.pages.flatMap((page) => page.items);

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
      <QueryView query={{ ...inbox, data: items }} skeleton={<SkeletonRows rowCount={6} />}>
        {(data) =>
          data.length === 0 ? (
            <EmptyInbox />
          ) : (
            <FlashList
              contentContainerStyle={styles.list}
              data={data}
              keyExtractor={(item) => item.id}
              ListFooterComponent={
                result.isFetchingNextPage ? (
                  <ActivityIndicator color={Colors.muted} style={styles.spinner} />
                ) : null
              }
              maintainVisibleContentPosition={{ disabled: true }}
              onEndReached={() => void (result.hasNextPage && result.fetchNextPage())}
              refreshControl={<PullToRefresh onRefresh={inbox.refetch} />}
              renderItem={({ index, item }) => (
                <ListCardItem isFirst={index === 0} isLast={index === data.length - 1}>
                  <InboxRow item={item} onPress={() => openItem(item)} />
                </ListCardItem>
              )}
            />
          )
        }
      </QueryView>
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

const styles = StyleSheet.create({
  list: { paddingBottom: Spacing.lg },
  spinner: { padding: Spacing.lg },
});
