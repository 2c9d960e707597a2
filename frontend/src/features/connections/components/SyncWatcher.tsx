import { useEffect, useRef } from 'react';

import { api, useListConnectionsQuery, type ConnectionSummary } from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';

const SYNCING_POLL_MS = 1500;
const SCHEDULED_POLL_MS = 60_000;

function getPollingInterval(connections: ConnectionSummary[]): number {
  if (connections.some(({ status }) => status === 'syncing')) return SYNCING_POLL_MS;
  return connections.some(({ nextSyncAt }) => nextSyncAt !== null) ? SCHEDULED_POLL_MS : 0;
}

/** A whole sync can pass between two polls, and a failed one may also have stored trades. */
function hasSyncEnded(connection: ConnectionSummary, previousConnections: ConnectionSummary[] | undefined) {
  if (!previousConnections || connection.status === 'syncing') return false;
  const previous = previousConnections.find(({ id }) => id === connection.id);
  return previous?.status === 'syncing' || previous?.lastSyncAt !== connection.lastSyncAt;
}

/** Keeps the connections current on every screen, and reloads the journal once a sync has ended. */
export function SyncWatcher() {
  const dispatch = useAppDispatch();
  const connections = api.endpoints.listConnections.useQueryState().data?.items;
  useListConnectionsQuery(undefined, {
    pollingInterval: getPollingInterval(connections ?? []),
    skipPollingIfUnfocused: true,
  });

  const previousConnections = useRef(connections);
  useEffect(() => {
    if (connections?.some((connection) => hasSyncEnded(connection, previousConnections.current)))
      dispatch(api.util.invalidateTags(['trades', 'performance']));
    previousConnections.current = connections;
  }, [connections, dispatch]);

  return null;
}
