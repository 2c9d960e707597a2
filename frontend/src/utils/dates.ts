/** Formats instants in the user's time zone, which `useAccount` gives. */
import { tz } from '@date-fns/tz';
import { differenceInMinutes, format, isSameMonth, isSameYear, parseISO } from 'date-fns';

type Instant = string | number | Date;

/** `pattern` is a date-fns format pattern. */
export function formatInstant(instant: Instant, pattern: string, timezone: string): string {
  return format(new Date(instant), pattern, { in: tz(timezone) });
}

/** Returns the local date as "yyyy-MM-dd". */
export function getLocalDate(instant: Instant, timezone: string): string {
  return formatInstant(instant, 'yyyy-MM-dd', timezone);
}

export function isToday(instant: Instant, timezone: string, now = Date.now()): boolean {
  return getLocalDate(instant, timezone) === getLocalDate(now, timezone);
}

/** Formats a "yyyy-MM-dd" date as "8 Jan", with the year unless it is the current one. */
export function formatDate(isoDate: string, { hasWeekday = false } = {}): string {
  const date = parseISO(isoDate);
  const isCurrentYear = date.getFullYear() === new Date().getFullYear();
  return format(date, `${hasWeekday ? 'EEE ' : ''}d MMM${isCurrentYear ? '' : ' yyyy'}`);
}

/** Formats a "yyyy-MM-dd" date as "Today" or "Fri 8 Jan". */
export function formatDayLabel(isoDate: string, timezone: string, now: number): string {
  return isoDate === getLocalDate(now, timezone) ? 'Today' : formatDate(isoDate, { hasWeekday: true });
}

/** Returns "9 – 20 Mar" or "28 Feb – 3 Mar" for two "yyyy-MM-dd" dates, and one date if they are equal. */
export function formatDateRange(firstDate: string, lastDate: string): string {
  if (firstDate === lastDate) return formatDate(firstDate);
  const [first, last] = [parseISO(firstDate), parseISO(lastDate)];
  if (isSameMonth(first, last)) return `${first.getDate()} – ${formatDate(lastDate)}`;
  if (isSameYear(first, last)) return `${format(first, 'd MMM')} – ${formatDate(lastDate)}`;
  return `${format(first, 'd MMM yyyy')} – ${format(last, 'd MMM yyyy')}`;
}

export function formatTime(instant: Instant, timezone: string): string {
  return formatInstant(instant, 'HH:mm', timezone);
}

export function formatDateTime(instant: Instant, timezone: string): string {
  return `${formatDate(getLocalDate(instant, timezone))}, ${formatTime(instant, timezone)}`;
}

/** Returns "just now", "24 min ago" or "3 h ago", and the date after a day. */
export function formatAge(instant: Instant, timezone: string, now: number): string {
  const minutes = differenceInMinutes(now, instant);
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${minutes} min ago`;
  if (minutes < 24 * 60) return `${Math.floor(minutes / 60)} h ago`;
  return formatDate(getLocalDate(instant, timezone));
}

/** Returns "New York" for "America/New_York". */
export function formatTimezone(timezone: string): string {
  return timezone.slice(timezone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}
