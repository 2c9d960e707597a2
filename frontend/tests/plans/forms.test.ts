import {
  buildConditionSchema,
  buildConditionValues,
  type ConditionValues,
  listComparableSources,
  NEW_CONDITION,
} from '@/features/plans/conditionForm';
import { buildParameterSchema } from '@/features/plans/parameterForm';

import { buildParameter, CATALOG } from './fixtures';

const PARAMETERS = [
  buildParameter({ key: 'limit', kind: 'limit' }),
  buildParameter({ key: 'count', kind: 'integer', maximum: 50, minimum: 1 }),
  buildParameter({ key: 'low', kind: 'number' }),
  buildParameter({ atLeastKey: 'low', key: 'high', kind: 'number' }),
  buildParameter({ key: 'start', kind: 'time' }),
  buildParameter({ differentKey: 'start', key: 'end', kind: 'time' }),
  buildParameter({ key: 'days', kind: 'weekdays' }),
];
const VALUES = { count: '3', days: [1], end: '16:00', high: '3', limit: '1', low: '0,5', start: '09:30' };
const CONDITION_VALUES = buildConditionValues(NEW_CONDITION);

function parseCondition(changes: Partial<ConditionValues>) {
  const values = { ...CONDITION_VALUES, ...changes };
  return buildConditionSchema(CATALOG, values).safeParse(values);
}

test('typed parameters become numbers', () => {
  expect(buildParameterSchema(PARAMETERS, 100).parse(VALUES)).toEqual({
    ...VALUES,
    count: 3,
    high: 3,
    limit: 1,
    low: 0.5,
  });
});

test.each([
  ['count', '', 'Enter a number.'],
  ['count', '0', 'Enter at least 1.'],
  ['count', '51', 'Enter at most 50.'],
  ['count', '2.5', 'Enter a whole number.'],
  ['low', '0.12345', 'Use at most 4 decimals, and no thousands separator.'],
  ['limit', '1,000', 'Use at most 2 decimals, and no thousands separator.'],
  ['high', '0.4', 'This can’t be below “low”.'],
  ['end', '09:30', 'This can’t be the same as “start”.'],
  ['days', [], 'Choose at least one day.'],
])('%s of %j is refused', (key, value, message) => {
  const { error } = buildParameterSchema(PARAMETERS, 100).safeParse({ ...VALUES, [key]: value });

  expect(error?.issues).toMatchObject([{ message, path: [key] }]);
});

test('an unedited condition parses to itself', () => {
  expect(parseCondition({}).data).toEqual(NEW_CONDITION);
});

test.each<[string, Partial<ConditionValues>]>([
  ['right.value', { right: { ...CONDITION_VALUES.right, value: '101' } }],
  ['right.source', { right: CONDITION_VALUES.left }],
  ['withinBars', { comparison: 'crossesAbove', withinBars: '51' }],
  [
    'left.params.fast',
    { left: { line: 'macd', params: { fast: '26', slow: '12' }, source: 'macd', value: '' } },
  ],
])('an impossible condition has an error at %s', (path, changes) => {
  expect(parseCondition(changes).error?.issues.map((issue) => issue.path.join('.'))).toEqual([path]);
});

test('a line is compared only with a number or a line on its scale', () => {
  expect(listComparableSources(CATALOG, 'rsi')).toEqual(['number', 'rsi']);
  expect(listComparableSources(CATALOG, 'sma')).toEqual(['number', 'price', 'sma']);
});
