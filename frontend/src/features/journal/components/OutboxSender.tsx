import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';

import { sendEntry } from '@/features/journal/sendEntry';
import { useOutbox } from '@/features/journal/useOutbox';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useGetAccountQuery } from '@/services/api/generated';
import { findNextEntry } from '@/store/journal';
import type { AppStore } from '@/store/store';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

function getRetryDelayMs(failureCount: number): number {
  return failureCount === 0
    ? 0
    : Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

/** Sends the signed-in user's outbox, one write at a time, whenever the server is reachable. */
export function OutboxSender() {
  const store = useStore() as AppStore;
  const userId = useGetAccountQuery().data?.id;
  const entry = findNextEntry(useOutbox());
  const isOffline = useIsOffline();
  const [activeSend, setActiveSend] = useState<Promise<void> | null>(null);

  useEffect(() => {
    if (activeSend) {
      void activeSend.then(() => setActiveSend(null));
      return undefined;
    }
    if (!entry || !userId || isOffline) return undefined;
    const timer = setTimeout(
      () => setActiveSend(sendEntry(store, userId, entry)),
      getRetryDelayMs(entry.failureCount),
    );
    return () => clearTimeout(timer);
  }, [activeSend, entry, isOffline, store, userId]);

  return null;
}
