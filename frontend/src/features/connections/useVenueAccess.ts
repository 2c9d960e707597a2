import { useAccount } from '@/hooks/useAccount';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useListConnectionsQuery, type Venue } from '@/services/api/generated';

/** Tells which venues the user has, and which of them the tier's limit shuts out. */
export function useVenueAccess() {
  const { limits } = useAccount();
  const connections = useCachedQuery(useListConnectionsQuery()).data?.items ?? [];
  const isAtLimit = connections.length >= limits.connectionCount;
  const findConnection = (venue: Venue) => connections.find((connection) => connection.venue === venue);
  const isVenueLocked = (venue: Venue) => findConnection(venue)?.isPaused ?? isAtLimit;
  return { findConnection, isAtLimit, isVenueLocked };
}
