import '@/intlPolyfills';

import { formatTime } from '@/utils/dates';

test.each([
  ['America/New_York', '2026-03-08T06:59:00Z', '01:59'],
  ['America/New_York', '2026-03-08T07:00:00Z', '03:00'],
  ['America/St_Johns', '2026-01-15T12:00:00Z', '08:30'],
  ['Asia/Kolkata', '2026-01-15T12:00:00Z', '17:30'],
  ['Asia/Calcutta', '2026-01-15T12:00:00Z', '17:30'],
  ['Europe/Kyiv', '2026-07-15T12:00:00Z', '15:00'],
  ['UTC', '2026-01-15T12:00:00Z', '12:00'],
])('in %s, %s is %s', (timezone, instant, expected) => {
  expect(formatTime(instant, timezone)).toBe(expected);
});
