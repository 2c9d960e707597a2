import { randomUUID } from 'expo-crypto';
import { useStore } from 'react-redux';

import { showToast } from '@/components/ui/Toasts';
import { useAccount } from '@/hooks/useAccount';
import type { JournalTrade } from '@/services/api/generated';
import type { ApiError } from '@/services/api/transport';
import { selectIsOffline } from '@/store/connectivity';
import { useAppSelector } from '@/store/hooks';
import {
  selectOutbox,
  writeDiscarded,
  writeQueued,
  type OutboxEntry,
  type OutboxWrite,
} from '@/store/journal';
import type { AppStore } from '@/store/store';
import { usePersistor } from '@/store/StoreProvider';
import { playSuccessHaptic } from '@/utils/haptics';

// After this long, a form stops waiting for the server and leaves its write in the outbox.
const CONFIRMATION_TIMEOUT_MS = 4000;

export function useOutbox(): OutboxEntry[] {
  const { id } = useAccount();
  return useAppSelector((state) => selectOutbox(state, id));
}

/** Returns `trade` with its unsent annotations. Figures change only once the server has derived them. */
export function usePendingTrade<Trade extends JournalTrade>(
  trade: Trade,
): { isPending: boolean; trade: Trade } {
  const entries = useOutbox().filter(({ rejection, tradeId }) => tradeId === trade.id && !rejection);
  const pendingTrade = entries.reduce((current, entry) => {
    if (entry.kind !== 'update') return current;
    const { note = current.note, setupPlanId = current.setupPlanId, tag = current.tag } = entry.update;
    return { ...current, note, setupPlanId, tag };
  }, trade);
  return { isPending: entries.length > 0, trade: pendingTrade };
}

export function useOutboxWriter() {
  const store = useStore() as AppStore;
  const persistor = usePersistor();
  const { id: userId } = useAccount();

  /** Returns the entry's id once it is on disk. */
  async function queueWrite(write: OutboxWrite): Promise<string> {
    const entryId = randomUUID();
    const savedAt = new Date().toISOString();
    store.dispatch(writeQueued({ entryId, userId, write: { ...write, savedAt } }));
    await persistor.flush();
    return entryId;
  }

  function discardEntry(entryId: string): void {
    store.dispatch(writeDiscarded({ entryId, userId }));
  }

  /**
   * Queues a form's write and waits briefly for the server. A refusal is returned for the form to show, and
   * leaves the outbox unless `keepsRejected` is set.
   */
  async function submitWrite(
    write: OutboxWrite,
    { keepsRejected = false, successTitle }: { keepsRejected?: boolean; successTitle: string },
  ): Promise<ApiError | null> {
    const entryId = await queueWrite(write);
    const entry = await waitForEntry(store, userId, entryId);
    if (entry?.rejection) {
      if (!keepsRejected) discardEntry(entryId);
      return entry.rejection;
    }
    playSuccessHaptic();
    showToast(
      entry
        ? {
            icon: 'clock',
            message: 'It syncs when the connection is back.',
            title: 'Saved on this phone',
            tone: 'accent',
          }
        : { title: successTitle },
    );
    return null;
  }

  return { discardEntry, queueWrite, submitWrite };
}

/** Resolves with the entry once it is refused or delayed, or with undefined once it is confirmed. */
function waitForEntry(store: AppStore, userId: string, entryId: string): Promise<OutboxEntry | undefined> {
  const findEntry = () => selectOutbox(store.getState(), userId).find(({ id }) => id === entryId);
  return new Promise((resolve) => {
    const timer = setTimeout(finishWaiting, CONFIRMATION_TIMEOUT_MS);
    const unsubscribe = store.subscribe(checkEntry);
    checkEntry();

    function finishWaiting() {
      clearTimeout(timer);
      unsubscribe();
      resolve(findEntry());
    }

    function checkEntry() {
      const entry = findEntry();
      if (!entry || entry.rejection || entry.failureCount > 0 || selectIsOffline(store.getState()))
        finishWaiting();
    }
  });
}
