import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonCard } from '@/components/ui/SkeletonCard';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useTrade, type LoadedTrade } from '@/features/journal/useTrade';
import { QueryView } from '@/features/shared/QueryView';
import type { QueryState } from '@/hooks/useCachedQuery';
import { getErrorCode } from '@/services/api/errors';
import { goBack, openPaywall } from '@/utils/navigation';

type TradeLoaderProps = {
  /** Returns the whole screen. */
  children: (trade: LoadedTrade, query: QueryState<LoadedTrade>) => ReactNode;
  title: string;
  tradeId: string;
};

/** Shows the loading, failed, deleted and locked states of a screen about one trade. */
export function TradeLoader({ children, title, tradeId }: TradeLoaderProps) {
  const query = useTrade(tradeId);
  if (query.data) return children(query.data, query);

  function renderState() {
    switch (getErrorCode(query.error)) {
      case 'proRequired':
        return (
          <EmptyState
            action={{ label: 'See Pro', onPress: () => openPaywall('history') }}
            icon="lock"
            message="It’s safely stored. Free shows your newest closed trades, and Pro shows them all."
            title="This trade is in your full history"
          />
        );
      case 'notFound':
        return (
          <EmptyState
            action={{ label: 'Go back', onPress: goBack }}
            icon="journal"
            message="It was deleted, or its import was undone."
            title="This trade is gone"
          />
        );
      default:
        return (
          <QueryView
            query={query}
            skeleton={
              <>
                <SkeletonCard height={170} />
                <SkeletonCard height={280} />
                <SkeletonRows rowCount={3} />
              </>
            }
          >
            {() => null}
          </QueryView>
        );
    }
  }

  return <Screen title={title}>{renderState()}</Screen>;
}
