import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { Spacing } from '@/constants/theme';
import { FilterSheet } from '@/features/journal/components/FilterSheet';
import { TradeList } from '@/features/journal/components/TradeList';
import { listUnsentEntries, UnsentWrites } from '@/features/journal/components/UnsentWrites';
import { hasFilters, useJournalPages, type JournalFilters } from '@/features/journal/journalApi';
import { useOutbox } from '@/features/journal/useOutbox';
import { useAccount } from '@/hooks/useAccount';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useListConnectionsQuery, type ConnectionSummary } from '@/services/api/generated';
import { formatAge } from '@/utils/dates';
import { formatCount } from '@/utils/numbers';

const QUICK_FILTERS = {
  All: {},
  Untagged: { isUntagged: true },
  'Broke a rule': { hasBrokenRule: true },
  Open: { status: 'open' },
  Planned: { status: 'planned' },
} satisfies Record<string, JournalFilters>;
const MAX_SHOWN_COUNT = 99;

type QuickFilter = keyof typeof QUICK_FILTERS;

function describeConnections(connections: ConnectionSummary[], timezone: string, now: number): string {
  if (connections.length === 0) return 'No broker connected';
  const count = formatCount(connections.length, 'broker');
  if (connections.some(({ status }) => status === 'syncing')) return `${count} · syncing…`;
  if (connections.some(({ status }) => status !== 'ok')) return `${count} · sync problem`;
  const syncTimes = connections.flatMap(({ lastSyncAt }) => (lastSyncAt ? [Date.parse(lastSyncAt)] : []));
  return syncTimes.length === 0
    ? count
    : `${count} · synced ${formatAge(Math.max(...syncTimes), timezone, now)}`;
}

export function JournalScreen() {
  const { timezone } = useAccount();
  const now = useCurrentTime();
  const connections = useCachedQuery(useListConnectionsQuery()).data?.items;
  const unsentEntries = listUnsentEntries(useOutbox());
  const [quickFilter, setQuickFilter] = useState<QuickFilter>('All');
  const [sheetFilters, setSheetFilters] = useState<JournalFilters>({});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Null while the search bar is hidden.
  const [searchText, setSearchText] = useState<string | null>(null);
  const query = useDebouncedValue(searchText?.trim() || undefined);
  const filters = { ...sheetFilters, ...QUICK_FILTERS[quickFilter], query };
  const journal = useJournalPages(filters);

  // Kept while another filter loads, so that the chips do not shift.
  const [untaggedCount, setUntaggedCount] = useState(0);
  const loadedCount = journal.data?.[0]?.untaggedCount ?? untaggedCount;
  if (loadedCount !== untaggedCount) setUntaggedCount(loadedCount);
  const untaggedText = untaggedCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : untaggedCount;

  function closeSearch() {
    setSearchText(null);
    setSheetFilters({});
  }

  function clearFilters() {
    closeSearch();
    setQuickFilter('All');
  }

  function renderEmptyState() {
    if (hasFilters(filters)) {
      return (
        <EmptyState
          action={{ label: 'Show all trades', onPress: clearFilters }}
          icon="search"
          message="Try another filter or search."
          title="No trades match"
        />
      );
    }
    if (unsentEntries.length > 0) return null;
    return (
      <EmptyState
        action={{ label: 'Connect or import', onPress: () => router.push('/connections') }}
        icon="journal"
        message="Connect a broker with a read-only key or import a file, and your trades appear here by themselves."
        secondaryAction={{ label: 'Add a trade by hand', onPress: () => router.push('/trade/new') }}
        title="Your journal starts here"
      />
    );
  }

  return (
    <Screen
      actions={
        <>
          {searchText === null ? (
            <IconButton icon="search" label="Search and filter" onPress={() => setSearchText('')} />
          ) : (
            <IconButton icon="close" label="Close search" onPress={closeSearch} />
          )}
          <IconButton icon="link" label="Connections" onPress={() => router.push('/connections')} />
          <IconButton
            color="accent"
            icon="add"
            label="Add a trade"
            onPress={() => router.push('/trade/new')}
          />
        </>
      }
      isScrollable={false}
      isTab
      subtitle={connections ? describeConnections(connections, timezone, now) : 'Your trades, day by day'}
      title="Journal"
    >
      {searchText !== null && (
        <Row>
          <TextField
            autoCorrect={false}
            enterKeyHint="search"
            icon="search"
            isLabelHidden
            label="Search symbols and notes"
            maxLength={100}
            onChangeText={setSearchText}
            style={styles.search}
            value={searchText}
          />
          <IconButton
            hasDot={hasFilters(sheetFilters)}
            icon="filter"
            label="Filters"
            onPress={() => setIsSheetOpen(true)}
          />
        </Row>
      )}
      <View style={styles.chips}>
        <ChipRow>
          {(Object.keys(QUICK_FILTERS) as QuickFilter[]).map((name) => (
            <Chip
              isSelected={name === quickFilter}
              key={name}
              label={name === 'Untagged' && untaggedCount > 0 ? `${name} ${untaggedText}` : name}
              onPress={() => setQuickFilter(name)}
            />
          ))}
        </ChipRow>
      </View>
      <TradeList
        emptyState={renderEmptyState()}
        header={<UnsentWrites entries={unsentEntries} />}
        key={JSON.stringify(filters)}
        query={journal}
      />
      {isSheetOpen && (
        <FilterSheet
          filters={sheetFilters}
          onApply={(newFilters) => {
            setSheetFilters(newFilters);
            setIsSheetOpen(false);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The chips' touch targets already space them from their neighbours.
  chips: { marginBottom: -Spacing.xs, marginTop: -Spacing.sm },
  search: { flex: 1 },
});
