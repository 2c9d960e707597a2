import { useLocalSearchParams } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonCard } from '@/components/ui/SkeletonCard';
import { KeyForm } from '@/features/connections/components/KeyForm';
import { openImport } from '@/features/connections/navigation';
import { QueryView } from '@/features/shared/QueryView';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useListVenuesQuery } from '@/services/api/generated';

export function VenueSetupScreen() {
  const { venue } = useLocalSearchParams<{ venue: string }>();
  const venues = useCachedQuery(useListVenuesQuery());
  const guide = venues.data?.items.find(({ id }) => id === venue);
  if (venues.data && guide) return <KeyForm guide={guide} serverAddresses={venues.data.serverAddresses} />;

  return (
    <Screen title="Connect a broker">
      <QueryView
        query={venues}
        skeleton={
          <>
            <SkeletonCard height={320} />
            <Skeleton height={50} />
            <Skeleton height={50} />
          </>
        }
      >
        {() => (
          <EmptyState
            action={{ label: 'Import a file', onPress: openImport }}
            icon="upload"
            message="We can’t connect to this broker directly, but we can read its trade history file."
            title="No direct connection"
          />
        )}
      </QueryView>
    </Screen>
  );
}
