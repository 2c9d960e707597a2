import { router, useLocalSearchParams } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonCard } from '@/components/ui/SkeletonCard';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { ConnectionDetail } from '@/features/connections/components/ConnectionDetail';
import { QueryView } from '@/features/shared/QueryView';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useListConnectionsQuery } from '@/services/api/generated';

export function ConnectionScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  // Reading the list keeps every connection available offline, and `SyncWatcher` keeps it current.
  const result = useListConnectionsQuery();
  const connections = useCachedQuery(result);
  const connection = connections.data?.items.find((item) => item.id === id);
  if (connection) return <ConnectionDetail connection={connection} onRefresh={connections.refetch} />;

  // A connection that was just added is absent from the old list, so that list is not evidence.
  const isListCurrent = result.isSuccess && !result.isFetching;
  return (
    <Screen title="Connection">
      <QueryView
        query={{ ...connections, data: isListCurrent ? connections.data : undefined }}
        skeleton={
          <>
            <SkeletonCard height={156} />
            <SkeletonRows rowCount={3} />
          </>
        }
      >
        {() => (
          <EmptyState
            action={{ label: 'See your connections', onPress: () => router.dismissTo('/connections') }}
            icon="link"
            message="This broker is no longer connected."
            title="Connection removed"
          />
        )}
      </QueryView>
    </Screen>
  );
}
