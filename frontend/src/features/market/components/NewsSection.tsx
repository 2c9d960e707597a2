import { router } from 'expo-router';

import { IconCircle } from '@/components/ui/IconCircle';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { NewsRow } from '@/features/market/components/NewsRow';
import { QueryView } from '@/features/shared/QueryView';
import type { QueryState } from '@/hooks/useCachedQuery';
import type { NewsItem } from '@/services/api/generated';

type NewsSectionProps = {
  news: QueryState<{ items: NewsItem[] }>;
  /** The asset that every headline is about. */
  symbol?: string;
};

export function NewsSection({ news, symbol }: NewsSectionProps) {
  const seeAll = { label: 'See all', onPress: () => router.push({ params: { symbol }, pathname: '/news' }) };

  return (
    <>
      <SectionHeader action={news.data?.items.length ? seeAll : undefined} title="Latest news" />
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
