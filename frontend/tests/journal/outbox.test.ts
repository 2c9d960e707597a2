import type { UnknownAction } from '@reduxjs/toolkit';

import type { ApiError } from '@/services/api/transport';
import {
  findNextEntry,
  journalSlice,
  writeConfirmed,
  writeFailed,
  writeQueued,
  writeRejected,
  type OutboxWrite,
} from '@/store/journal';

import { CREATION } from './fixtures';

const userId = 'user';
const TARGET = { symbol: 'AAPL', tradeId: 'local' };
const REJECTION: ApiError = { code: 'invalidRequest', fields: {}, message: '', status: 422 };

const buildQueueAction = (entryId: string, write: OutboxWrite) => writeQueued({ entryId, userId, write });
const CREATE = buildQueueAction('create', { ...TARGET, creation: CREATION, kind: 'create' });
const EDIT = buildQueueAction('edit', { ...TARGET, creation: { ...CREATION, qty: '20' }, kind: 'create' });
const DELETE = buildQueueAction('delete', { ...TARGET, kind: 'delete' });
const CONFIRM = writeConfirmed({ entryId: 'create', storedTradeId: 'stored', userId });
const REJECT = writeRejected({ entryId: 'create', rejection: REJECTION, userId });

function reduceOutbox(...actions: UnknownAction[]) {
  return actions.reduce(journalSlice.reducer, journalSlice.getInitialState()).outboxes[userId] ?? [];
}

test('an edit of a queued trade follows it as an update of the stored trade', () => {
  expect(reduceOutbox(CREATE, EDIT, CONFIRM)).toMatchObject([
    { kind: 'update', tradeId: 'stored', update: { qty: '20' } },
  ]);
});

test('a refused trade keeps its latest edit', () => {
  expect(reduceOutbox(CREATE, EDIT, REJECT)).toMatchObject([
    { creation: { qty: '20' }, rejection: REJECTION },
  ]);
});

test('a fix replaces the refused trade and is sent', () => {
  expect(findNextEntry(reduceOutbox(CREATE, REJECT, EDIT))).toMatchObject({ creation: { qty: '20' } });
});

test('a deleted queued trade is deleted on the server too', () => {
  expect(reduceOutbox(CREATE, DELETE, CONFIRM)).toMatchObject([{ kind: 'delete', tradeId: 'stored' }]);
});

test('a refused trade that was deleted leaves nothing to fix', () => {
  expect(reduceOutbox(CREATE, DELETE, REJECT)).toEqual([]);
});

test('a failing write holds back only its own trade', () => {
  const other = buildQueueAction('other', { kind: 'delete', symbol: 'MSFT', tradeId: 'other' });

  const outbox = reduceOutbox(CREATE, DELETE, other, writeFailed({ entryId: 'create', userId }));

  expect(findNextEntry(outbox)?.id).toBe('other');
});
