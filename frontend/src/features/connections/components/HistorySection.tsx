import { useState } from 'react';

import { IconCircle } from '@/components/ui/IconCircle';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextButton } from '@/components/ui/TextButton';
import { ExtraSymbolsSheet } from '@/features/connections/components/ExtraSymbolsSheet';
import { openImport } from '@/features/connections/navigation';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { useAccount } from '@/hooks/useAccount';
import { useIsOffline } from '@/hooks/useIsOffline';
import {
  useDismissHistoryGapsMutation,
  type ConnectionSummary,
  type SyncWarning,
  type VenueGuide,
} from '@/services/api/generated';
import { formatDate, getLocalDate, formatDateRange } from '@/utils/dates';
import { formatCount } from '@/utils/numbers';

type Shortfall = { subtitle: string; title: string };

const WARNING_TEXTS: Record<SyncWarning, Shortfall> = {
  futuresUnavailable: {
    subtitle: 'If you trade futures, replace the key with one made after you opened your futures account.',
    title: 'This key reads spot only',
  },
  historyWithheld: {
    subtitle: 'Your broker holds back some dates from this key. Import a file to add them.',
    title: 'Part of your history is hidden',
  },
  rowsUnreadable: {
    subtitle: 'Import the statement as a file to see which rows, and why.',
    title: 'Some rows couldn’t be read',
  },
};

function listShortfalls({ orphanCloseCount, unreadSymbols, warnings }: ConnectionSummary): Shortfall[] {
  const shortfalls = warnings.map((warning) => WARNING_TEXTS[warning]);
  if (unreadSymbols.length > 0) {
    shortfalls.push({
      subtitle: `${unreadSymbols.join(', ')}. Import a file or add these trades by hand.`,
      title: `${formatCount(unreadSymbols.length, 'market')} not fully read`,
    });
  }
  if (orphanCloseCount > 0) {
    shortfalls.push({
      subtitle: 'The position began before this history does. Import an earlier file to complete it.',
      title: `${formatCount(orphanCloseCount, 'exit')} without an entry`,
    });
  }
  return shortfalls;
}

type HistorySectionProps = { connection: ConnectionSummary; guide: VenueGuide | undefined };

/** How far back a connection's history reaches, and what is missing from it. */
export function HistorySection({ connection, guide }: HistorySectionProps) {
  const { timezone } = useAccount();
  const isOffline = useIsOffline();
  const [dismissGaps, { error }] = useDismissHistoryGapsMutation();
  const [isEditingSymbols, setIsEditingSymbols] = useState(false);
  const { extraSymbols, hasKey, historyGaps, historyStartAt, id, kind, name } = connection;
  const shortfalls = listShortfalls(connection);
  const getDay = (instant: string) => getLocalDate(instant, timezone);
  if (kind === 'file' && shortfalls.length === 0) return null;

  return (
    <>
      <SectionHeader title="History" />
      <ListCard>
        {kind === 'api' && guide && (
          <ListRow
            leading={<IconCircle name="calendar" />}
            subtitle={guide.historyNote + (guide.historyDays ? ' A file can add older trades.' : '')}
            title={
              historyStartAt ? `Synced back to ${formatDate(getDay(historyStartAt))}` : 'How far back it goes'
            }
          />
        )}
        {historyGaps.map(({ endAt, startAt }) => (
          <ListRow
            key={startAt}
            leading={<IconCircle name="warning" tone="warning" />}
            onPress={() => openImport(id)}
            subtitle={`${name} no longer had these days when we next synced. Import a file to fill them; nothing is added twice.`}
            title={`Gap: ${formatDateRange(getDay(startAt), getDay(endAt))}`}
          />
        ))}
        {shortfalls.map((shortfall) => (
          <ListRow
            key={shortfall.title}
            leading={<IconCircle name="warning" tone="warning" />}
            {...shortfall}
          />
        ))}
        {guide?.needsSymbols && hasKey && (
          <ListRow
            isDisabled={isOffline}
            leading={<IconCircle name="search" />}
            onPress={() => setIsEditingSymbols(true)}
            subtitle={extraSymbols.join(', ') || 'Name the pairs of coins that you no longer hold'}
            title="Missing a coin?"
          />
        )}
      </ListCard>
      {historyGaps.length > 0 && (
        <TextButton
          isDisabled={isOffline}
          label="Mark the gap as filled"
          onPress={() => void dismissGaps({ connectionId: id })}
        />
      )}
      <ErrorNotice error={error} />
      <ExtraSymbolsSheet
        connection={connection}
        isVisible={isEditingSymbols}
        onClose={() => setIsEditingSymbols(false)}
      />
    </>
  );
}
