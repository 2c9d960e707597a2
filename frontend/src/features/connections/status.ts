import type { Tone } from '@/constants/theme';
import type { ConnectionSummary } from '@/services/api/generated';

const STATUS_BADGES = {
  error: { label: 'Sync failed', tone: 'warning' },
  ok: { label: 'Connected', tone: 'accent' },
  revoked: { label: 'Reconnect', tone: 'danger' },
  syncing: { label: 'Syncing', tone: 'accent' },
} as const;

export function getStatusBadge({ isPaused, kind, status }: ConnectionSummary): { label: string; tone: Tone } {
  if (isPaused) return { label: 'Paused', tone: 'muted' };
  return kind === 'file' ? { label: 'Files', tone: 'muted' } : STATUS_BADGES[status];
}
