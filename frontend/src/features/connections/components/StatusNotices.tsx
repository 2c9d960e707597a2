import { differenceInDays } from 'date-fns';

import { Notice } from '@/components/ui/Notice';
import { openVenueSetup } from '@/features/connections/navigation';
import { useAccount } from '@/hooks/useAccount';
import { CONNECTION_ERROR_MESSAGES } from '@/services/api/errorMessages/connections';
import type { ConnectionSummary } from '@/services/api/generated';
import { formatDateTime } from '@/utils/dates';
import { openPaywall } from '@/utils/navigation';

const EXPIRY_WARNING_DAYS = 14;

type StatusNoticesProps = { connection: ConnectionSummary };

/** Says why a connection does not sync, or soon will not, and what to do. */
export function StatusNotices({ connection }: StatusNoticesProps) {
  const { timezone } = useAccount();
  const { isPaused, keyExpiresAt, name, nextSyncAt, problem, status, venue } = connection;

  if (isPaused) {
    return (
      <Notice
        action={{ label: 'See Pro', onPress: () => openPaywall('connections') }}
        icon="pause"
        message={CONNECTION_ERROR_MESSAGES.connectionPaused}
      />
    );
  }
  if (problem && status !== 'syncing') {
    const isOutage = problem === 'venueUnavailable' || problem === 'venueRateLimited';
    const message =
      isOutage && nextSyncAt
        ? `${name} isn’t answering right now. Nothing is lost, and we’ll try again soon.`
        : CONNECTION_ERROR_MESSAGES[problem];
    return <Notice message={message} tone={status === 'revoked' ? 'danger' : 'warning'} />;
  }
  if (keyExpiresAt && differenceInDays(keyExpiresAt, new Date()) < EXPIRY_WARNING_DAYS) {
    return (
      <Notice
        action={{ label: 'Replace', onPress: () => openVenueSetup(venue) }}
        icon="clock"
        message={`This key works until ${formatDateTime(keyExpiresAt, timezone)}.`}
        tone="warning"
      />
    );
  }
  return null;
}
