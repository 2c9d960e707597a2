export const SIDE_OPTIONS = [
  { label: 'Long', tone: 'success', value: 'long' },
  { label: 'Short', tone: 'danger', value: 'short' },
] as const;
