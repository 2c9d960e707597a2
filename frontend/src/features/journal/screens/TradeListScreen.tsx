import { useLocalSearchParams } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { TradeList } from '@/features/journal/components/TradeList';
import { useJournalPages } from '@/features/journal/journalApi';
import { goBack } from '@/utils/navigation';

/** The trades behind a figure on another screen. Every parameter but the two titles is a journal filter. */
export function TradeListScreen() {
  const { subtitle, title = 'Trades', ...filters } = useLocalSearchParams<Record<string, string>>();
  const journal = useJournalPages(filters);
  return (
    <Screen isScrollable={false} subtitle={subtitle} title={title}>
      <TradeList
        emptyState={
          <EmptyState
            action={{ label: 'Go back', onPress: goBack }}
            icon="journal"
            message="They may have been changed or deleted since."
            title="No trades here"
          />
        }
        query={journal}
      />
    </Screen>
  );
}
