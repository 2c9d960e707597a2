import { formatDateRange } from '@/utils/dates';

test.each([
  ['2024-03-09', '2024-03-09', '9 Mar 2024'],
  ['2024-03-09', '2024-03-20', '9 – 20 Mar 2024'],
  ['2024-02-28', '2024-03-03', '28 Feb – 3 Mar 2024'],
  ['2023-03-09', '2024-03-20', '9 Mar 2023 – 20 Mar 2024'],
])('formats the range from %s to %s as "%s"', (firstDate, lastDate, expected) => {
  expect(formatDateRange(firstDate, lastDate)).toBe(expected);
});
