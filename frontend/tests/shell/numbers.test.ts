import { formatMoney, formatPercent, formatPrice, parseDecimal, joinSignsToAmounts } from '@/utils/numbers';

test.each([
  ['1234567.005', 'USD', '+$1,234,567.01'],
  ['-280', 'EUR', '−€280.00'],
  ['-0.004', 'USD', '$0.00'],
  ['1500.4', 'JPY', '+¥1,500'],
  ['0.00012345', 'BTC', '+0.00012345 BTC'],
  ['9007199254740993.10', 'USD', '+$9,007,199,254,740,993.10'],
])('formatMoney(%s, %s) is %s', (value, currency, expected) => {
  expect(formatMoney(value, currency, { isSigned: true })).toBe(expected);
});

test.each([
  ['96020', '96,020.00'],
  ['1.16605', '1.16605'],
  [0.00000812, '0.00000812'],
  [0.1 + 0.2, '0.30'],
])('formatPrice(%s) is %s', (value, expected) => {
  expect(formatPrice(value)).toBe(expected);
});

test('a percentage that rounds to zero has no sign', () => {
  expect(formatPercent(-0.001, { isSigned: true })).toBe('0.00%');
});

test.each([
  ['1,16605', '1.16605'],
  [' 0.000000010 ', '0.000000010'],
  [',5', '0.5'],
  ['-.5', '-0.5'],
  ['12.', '12'],
  ['1,234.5', null],
  ['1e5', null],
  ['', null],
])('parseDecimal(%j) is %j', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test('a line cannot break between a sign and its currency symbol', () => {
  expect(joinSignsToAmounts('8 trades came to −$1,746.30')).toBe('8 trades came to −\u2060$1,746.30');
});
