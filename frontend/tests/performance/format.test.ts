import { formatCompactAmount, formatProfitFactor } from '@/features/performance/format';

test.each([
  ['520.4', '+520'],
  ['-0.25', '−0.25'],
  ['999.6', '+1.0K'],
  ['-1240', '−1.2K'],
  ['99960', '+100K'],
  ['2500000', '+2.5M'],
])('formatCompactAmount(%s) is %s', (value, expected) => {
  expect(formatCompactAmount(value)).toBe(expected);
});

test.each([
  [1.716, 3, '1.72'],
  [null, 3, '∞'],
  [null, 0, '—'],
])('a profit factor of %s with %s wins reads %s', (profitFactor, winCount, expected) => {
  expect(formatProfitFactor({ profitFactor, winCount })).toBe(expected);
});
