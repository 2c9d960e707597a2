import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ListCardItem } from '@/components/ui/ListCardItem';
import { Notice } from '@/components/ui/Notice';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Colors, Spacing } from '@/constants/theme';
import { DayHeader } from '@/features/journal/components/DayHeader';
import { TradeRow } from '@/features/journal/components/TradeRow';
import type { JournalPages } from '@/features/journal/journalApi';
import { useOutbox } from '@/features/journal/useOutbox';
import { QueryView } from '@/features/shared/QueryView';
import { useAccount } from '@/hooks/useAccount';
import type { JournalDay, JournalPage, JournalTrade } from '@/services/api/generated';
import type { OutboxEntry } from '@/store/journal';
import { openPaywall } from '@/utils/navigation';
import { formatCount } from '@/utils/numbers';

type ListItem =
  | { key: string; summary: JournalDay; type: 'day' }
  | { isFirst: boolean; isLast: boolean; key: string; trade: JournalTrade; type: 'trade' };

/** Leaves out the trades that the outbox is about to delete, or still shows as unsent. */
function listItems(pages: JournalPage[], outbox: OutboxEntry[]): ListItem[] {
  const hiddenIds = new Set<string | null>(
    outbox
      .filter(({ kind, rejection }) => !rejection && (kind === 'delete' || kind === 'create'))
      .map(({ tradeId }) => tradeId),
  );
  const summaries = new Map(
    pages.flatMap(({ days }) => days.map((summary) => [summary.day, summary] as const)),
  );
  // A trade that closes between two page requests can be on both pages.
  const tradesById = new Map(pages.flatMap(({ items }) => items.map((trade) => [trade.id, trade] as const)));
  const trades = [...tradesById.values()].filter(
    ({ externalId, id }) => !hiddenIds.has(id) && !hiddenIds.has(externalId),
  );
  return trades.flatMap((trade, index): ListItem[] => {
    const isFirst = trades[index - 1]?.day !== trade.day;
    const isLast = trades[index + 1]?.day !== trade.day;
    const row = { isFirst, isLast, key: trade.id, trade, type: 'trade' } as const;
    const summary = summaries.get(trade.day);
    return isFirst && summary ? [{ key: trade.day, summary, type: 'day' }, row] : [row];
  });
}

function renderItem({ index, item }: { index: number; item: ListItem }) {
  if (item.type === 'day') return <DayHeader isFirst={index === 0} summary={item.summary} />;
  return (
    <ListCardItem isFirst={item.isFirst} isLast={item.isLast}>
      <TradeRow trade={item.trade} />
    </ListCardItem>
  );
}

type TradeListProps = {
  emptyState: ReactElement | null;
  /** Shown above the trades, and also when they cannot load. */
  header?: ReactElement;
  query: JournalPages;
};

/** Trades grouped by day, loaded page by page. It fills a screen that does not scroll itself. */
export function TradeList({ emptyState, header, query }: TradeListProps) {
  const outbox = useOutbox();
  const { visibleClosedTradeCount } = useAccount().limits;
  const pages = query.data ?? [];
  const hiddenTradeCount = pages.at(-1)?.hiddenTradeCount ?? 0;
  const items = listItems(pages, outbox);
  // Above loaded trades it adds the stale notice. Without any, it fills the list.
  const queryState = (
    <QueryView
      query={query}
      skeleton={
        <>
          <Skeleton height={12} width={120} />
          <SkeletonRows rowCount={2} />
          <Skeleton height={12} width={120} />
          <SkeletonRows rowCount={4} />
        </>
      }
    >
      {() => <View style={styles.spacer} />}
    </QueryView>
  );

  return (
    <FlashList
      contentContainerStyle={items.length === 0 ? styles.empty : undefined}
      data={items}
      getItemType={({ type }) => type}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      keyExtractor={({ key }) => key}
      ListEmptyComponent={query.data ? emptyState : queryState}
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isLoadingMore && <ActivityIndicator aria-label="Loading more" color={Colors.muted} />}
          {hiddenTradeCount > 0 && (
            <Notice
              action={{ label: 'See Pro', onPress: () => openPaywall('history') }}
              icon="lock"
              message={`Free shows your newest ${visibleClosedTradeCount} closed trades. Pro adds ${formatCount(hiddenTradeCount, 'older trade')}.`}
            />
          )}
        </View>
      }
      ListHeaderComponent={
        <>
          {header}
          {query.data && queryState}
        </>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={query.loadMore}
      onEndReachedThreshold={1}
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      renderItem={renderItem}
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  footer: { paddingVertical: Spacing.lg },
  spacer: { height: Spacing.xs },
});
