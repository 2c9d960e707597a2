import {
  buildFormValues,
  buildTradeSchema,
  buildUpdate,
  convertToCreation,
  type TradeFormValues,
} from '@/features/journal/tradeForm';
import { formatTradePrice } from '@/features/journal/tradeFormat';

import { TRADE } from './fixtures';

const ORIGINAL = convertToCreation(TRADE);

function parseForm(changes: Partial<TradeFormValues>, isMultiplierRequired = false) {
  const values = { ...buildFormValues(ORIGINAL), ...changes };
  return buildTradeSchema(values, isMultiplierRequired).safeParse(values);
}

function listInvalidFields(result: ReturnType<typeof parseForm>) {
  return result.error?.issues.map(({ path }) => path[0]);
}

test.each<[string, Partial<TradeFormValues>]>([
  ['qty', { qty: '0' }],
  ['entry', { entry: '1,000.5' }],
  ['exit', { exit: '' }],
  ['closedAt', { closedAt: new Date('2026-03-01T00:00:00Z') }],
  ['stop', { stop: '105' }],
  ['stop', { stop: 'abc' }],
  ['target', { side: 'short', target: '105' }],
])('an impossible %s is an error on that field', (field, changes) => {
  expect(listInvalidFields(parseForm(changes))).toEqual([field]);
});

test('an unlisted futures symbol needs a multiplier', () => {
  expect(listInvalidFields(parseForm({ multiplier: '' }, true))).toEqual(['multiplier']);
});

test('a price typed with a comma keeps every digit', () => {
  expect(parseForm({ entry: '0,000012345678901230' }).data?.entry).toBe('0.000012345678901230');
});

test('an open trade ignores the hidden exit', () => {
  expect(parseForm({ exit: 'abc', status: 'open' }).data).toMatchObject({ closedAt: null, exit: null });
});

test('an edit sends only the changed field', () => {
  expect(buildUpdate(ORIGINAL, parseForm({ stop: '95' }).data!)).toEqual({ initialStop: '95' });
});

test.each([
  ['1.166', 5, '1.1660'],
  ['100.125', 2, '100.125'],
  ['0.0000123456789', null, '0.0000123456789'],
  ['176.23333333333333333', 2, '176.233'],
])('the price %s at precision %s reads %s', (price, precision, expected) => {
  expect(formatTradePrice(price, precision)).toBe(expected);
});
