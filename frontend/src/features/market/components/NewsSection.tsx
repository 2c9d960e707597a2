import { router } from 'expo-router';

import { IconCircle } from '@/components/ui/IconCircle';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { NewsRow } from '@/features/market/components/NewsRow';
import { useMarketPolling } from '@/features/market/freshness';
import { QueryView } from '@/features/shared/QueryView';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useListNewsQuery } from '@/services/api/generated';

const HEADLINE_COUNT = 4;

type NewsSectionProps = { symbol?: string };

/** The latest headlines about `symbol`, or about the whole market. */
export function NewsSection({ symbol }: NewsSectionProps) {
  const news = useCachedQuery(
    useListNewsQuery({ limit: HEADLINE_COUNT, symbols: symbol }, useMarketPolling()),
  );
  const seeAll = { label: 'See all', onPress: () => router.push({ params: { symbol }, pathname: '/news' }) };

  return (
    <>
      <SectionHeader action={news.data?.nextCursor ? seeAll : undefined} title="Latest news" />
      <QueryView isCompact query={news} skeleton={<SkeletonRows rowCount={2} />}>
        {({ items }) => (
          <ListCard>
            {items.map((item) => (
              <NewsRow isAssetShown={symbol !== undefined} item={item} key={item.id} />
            ))}
            {items.length === 0 && (
              <ListRow
                leading={<IconCircle name="news" tone="muted" />}
                subtitle="Headlines appear here as they come in."
                title="No news yet"
              />
            )}
          </ListCard>
        )}
      </QueryView>
    </>
  );
}
