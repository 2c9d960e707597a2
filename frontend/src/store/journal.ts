/** The outbox: journal writes that the server has not confirmed. It is persisted, and survives sign-out. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { FillCreation, TradeCreation, TradeUpdate } from '@/services/api/generated';
import type { ApiError } from '@/services/api/transport';

/** Every write is idempotent. Until a creation is confirmed, its trade's `tradeId` is its `externalId`. */
export type OutboxWrite = {
  /** When the write was queued, as an ISO time. */
  savedAt?: string;
  symbol: string;
  tradeId: string;
} & (
  | { creation: TradeCreation; kind: 'create' }
  | { kind: 'update'; update: TradeUpdate }
  | { fill: FillCreation; kind: 'fill' }
  | { kind: 'delete' }
);

export type OutboxEntry = OutboxWrite & {
  failureCount: number;
  id: string;
  /** Set once the server has refused the write. It then waits for the user. */
  rejection?: ApiError;
};

type EntryAction<Fields = object> = PayloadAction<{ entryId: string; userId: string } & Fields>;
type JournalState = { outboxes: Record<string, OutboxEntry[]> };

const NO_ENTRIES: OutboxEntry[] = [];
const initialState: JournalState = { outboxes: {} };

function findEntry(state: JournalState, { payload }: EntryAction): OutboxEntry | undefined {
  return state.outboxes[payload.userId]?.find(({ id }) => id === payload.entryId);
}

function removeEntries(state: JournalState, userId: string, isRemoved: (entry: OutboxEntry) => boolean) {
  state.outboxes[userId] = (state.outboxes[userId] ?? []).filter((entry) => !isRemoved(entry));
}

/** Returns the update that gives a stored trade the values of `creation`. */
export function convertToUpdate({ externalId, status, stop, ...fields }: TradeCreation): TradeUpdate {
  return { ...fields, initialStop: stop };
}

export const journalSlice = createSlice({
  initialState,
  name: 'journal',
  reducers: {
    writeQueued(state, { payload: { entryId, userId, write } }: EntryAction<{ write: OutboxWrite }>) {
      const entries = (state.outboxes[userId] ??= []);
      const entry = { ...write, failureCount: 0, id: entryId };
      const queued = entries.find(({ kind, tradeId }) => kind === 'create' && tradeId === write.tradeId);
      if (queued?.kind !== 'create') {
        entries.push(entry);
      } else if (queued.rejection) {
        // The server holds nothing of this trade, so the write supersedes its history.
        removeEntries(state, userId, ({ tradeId }) => tradeId === write.tradeId);
        if (write.kind === 'create') state.outboxes[userId]?.push(entry);
      } else if (write.kind === 'create') {
        // The server may have stored the trade and its reply been lost. It would then ignore the new values.
        queued.creation = write.creation;
        const { symbol, tradeId } = write;
        const update = convertToUpdate(write.creation);
        entries.push({ failureCount: 0, id: entryId, kind: 'update', symbol, tradeId, update });
      } else {
        entries.push(entry);
      }
    },
    writeConfirmed(state, action: EntryAction<{ storedTradeId: string }>) {
      const { entryId, storedTradeId, userId } = action.payload;
      const localTradeId = findEntry(state, action)?.tradeId;
      removeEntries(state, userId, ({ id }) => id === entryId);
      for (const entry of state.outboxes[userId] ?? []) {
        if (entry.tradeId === localTradeId) entry.tradeId = storedTradeId;
      }
    },
    writeFailed(state, action: EntryAction) {
      const entry = findEntry(state, action);
      if (entry) entry.failureCount += 1;
    },
    writeRejected(state, action: EntryAction<{ rejection: ApiError }>) {
      const { rejection, userId } = action.payload;
      const entry = findEntry(state, action);
      if (!entry) return;
      entry.rejection = rejection;
      if (entry.kind !== 'create') return;
      // The creation already holds the later edits. If the user has deleted the trade, nothing needs fixing.
      const isDeleted = state.outboxes[userId]?.some(
        ({ kind, tradeId }) => kind === 'delete' && tradeId === entry.tradeId,
      );
      removeEntries(
        state,
        userId,
        ({ id, tradeId }) => tradeId === entry.tradeId && (!!isDeleted || id !== entry.id),
      );
    },
    outboxDeleted(state, { payload: userId }: PayloadAction<string>) {
      delete state.outboxes[userId];
    },
    writeDiscarded(state, { payload: { entryId, userId } }: EntryAction) {
      removeEntries(state, userId, ({ id }) => id === entryId);
    },
  },
  selectors: { selectOutbox: (state, userId: string) => state.outboxes[userId] ?? NO_ENTRIES },
});

export const { outboxDeleted, writeConfirmed, writeDiscarded, writeFailed, writeQueued, writeRejected } =
  journalSlice.actions;
export const { selectOutbox } = journalSlice.selectors;

/** Keeps each trade's writes in order, and does not let one that keeps failing block other trades. */
export function findNextEntry(entries: OutboxEntry[]): OutboxEntry | undefined {
  const pendingEntries = entries.filter(({ rejection }) => !rejection);
  return pendingEntries
    .filter((entry) => pendingEntries.find(({ tradeId }) => tradeId === entry.tradeId) === entry)
    .sort((first, second) => first.failureCount - second.failureCount)[0];
}
