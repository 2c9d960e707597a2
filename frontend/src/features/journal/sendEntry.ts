import { journalApi } from '@/features/journal/journalApi';
import { getErrorCode, isApiError, isTransientError } from '@/services/api/errors';
import { api, type TradeDetail } from '@/services/api/generated';
import {
  writeConfirmed,
  writeFailed,
  writeRejected,
  type OutboxEntry,
  type OutboxWrite,
} from '@/store/journal';
import type { AppStore } from '@/store/store';

/** Sends one entry of the user's outbox and records the outcome. It never throws. */
export async function sendEntry(store: AppStore, userId: string, entry: OutboxEntry): Promise<void> {
  // Only the server's reply in this session proves whose token is in use. The persisted account does not.
  if (api.endpoints.getAccount.select()(store.getState()).data?.id !== userId) return;
  const reference = { entryId: entry.id, userId };
  try {
    const trade = await sendWrite(store, entry);
    updateCachedTrade(store, entry.tradeId, trade);
    store.dispatch(writeConfirmed({ ...reference, storedTradeId: trade?.id ?? entry.tradeId }));
  } catch (error) {
    const code = getErrorCode(error);
    if (entry.kind === 'delete' && code === 'notFound') {
      store.dispatch(writeConfirmed({ ...reference, storedTradeId: entry.tradeId }));
    } else if (isApiError(error) && !isTransientError(error) && code !== 'unauthorized') {
      store.dispatch(writeRejected({ ...reference, rejection: error }));
    } else if (code !== 'offline') {
      store.dispatch(writeFailed(reference));
    }
  }
}

/** Returns the stored trade, or null after a deletion. */
async function sendWrite({ dispatch }: AppStore, write: OutboxWrite): Promise<TradeDetail | null> {
  const { addFill, createTrade, deleteTrade, updateTrade } = api.endpoints;
  const { savedAt, tradeId } = write;
  const options = { track: false };
  switch (write.kind) {
    case 'create':
      return dispatch(
        createTrade.initiate({ tradeCreation: { ...write.creation, externalId: tradeId, savedAt } }, options),
      ).unwrap();
    case 'update': {
      // The stop is the only field whose change the server dates.
      const tradeUpdate = write.update.stop === undefined ? write.update : { ...write.update, savedAt };
      return dispatch(updateTrade.initiate({ tradeId, tradeUpdate }, options)).unwrap();
    }
    case 'fill':
      return dispatch(addFill.initiate({ fillCreation: write.fill, tradeId }, options)).unwrap();
    case 'delete':
      await dispatch(deleteTrade.initiate({ tradeId }, options)).unwrap();
      return null;
  }
}

/** Without this, the old values would show between the confirmation and the refetch that follows it. */
function updateCachedTrade({ dispatch, getState }: AppStore, tradeId: string, trade: TradeDetail | null) {
  if (trade) dispatch(api.util.updateQueryData('getTrade', { tradeId }, () => trade));
  for (const filters of journalApi.util.selectCachedArgsForQuery(getState(), 'listJournalPages')) {
    dispatch(
      journalApi.util.updateQueryData('listJournalPages', filters, ({ pages }) => {
        for (const page of pages) {
          const index = page.items.findIndex(({ id }) => id === tradeId);
          // The day stays, because the row moves only when the list is fetched again.
          const day = page.items[index]?.day;
          if (day) page.items.splice(index, 1, ...(trade ? [{ ...trade, day }] : []));
        }
      }),
    );
  }
}
