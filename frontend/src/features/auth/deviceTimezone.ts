import { getCalendars } from 'expo-localization';

export function getDeviceTimezone(): string {
  const timezone = getCalendars()[0].timeZone;
  // A phone with a manual clock can report a bare offset, which is not a time zone name.
  return timezone?.includes('/') ? timezone : 'UTC';
}
