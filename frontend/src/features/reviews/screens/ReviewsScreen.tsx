import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListCardItem } from '@/components/ui/ListCardItem';
import { ListRow } from '@/components/ui/ListRow';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Text } from '@/components/ui/Text';
import { formatAmount, formatPeriod } from '@/features/performance/format';
import { ReviewsLocked } from '@/features/reviews/components/ReviewsLocked';
import { QueryView } from '@/features/shared/QueryView';
import { useAccount } from '@/hooks/useAccount';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useListReviewsQuery, type ReviewSummary } from '@/services/api/generated';
import { formatCount, getSignTone, NO_VALUE } from '@/utils/numbers';

export function ReviewsScreen() {
  const { hasReviews } = useAccount().limits;
  const query = useCachedQuery(useListReviewsQuery());

  function renderReviews({ items }: { items: ReviewSummary[] }) {
    if (items.length === 0) {
      return (
        <EmptyState
          action={{ label: 'Open Performance', onPress: () => router.dismissTo('/performance') }}
          icon="analyse"
          message="Choose a range in Performance, then ask for its review."
          title="No reviews yet"
          tone="analysis"
        />
      );
    }
    return (
      <FlashList
        data={items}
        refreshControl={<PullToRefresh onRefresh={query.refetch} />}
        renderItem={({ index, item }) => (
          <ListCardItem isFirst={index === 0} isLast={index === items.length - 1}>
            <ListRow
              leading={<IconCircle name="analyse" tone="analysis" />}
              onPress={() => router.push({ params: { id: item.id }, pathname: '/reviews/[id]' })}
              subtitle={`${formatCount(item.tradeCount, 'trade')} · score ${item.score ?? NO_VALUE}`}
              title={formatPeriod(item)}
              trailing={
                <Text color={getSignTone(item.netPnl)} isNumeric variant="strong">
                  {formatAmount(item.netPnl, item.currency)}
                </Text>
              }
            />
          </ListCardItem>
        )}
      />
    );
  }

  return (
    <Screen isScrollable={false} title="Past reviews">
      {hasReviews ? (
        <QueryView query={query} skeleton={<SkeletonRows />}>
          {renderReviews}
        </QueryView>
      ) : (
        <ReviewsLocked />
      )}
    </Screen>
  );
}
