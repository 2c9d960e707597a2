import { useCachedTrade } from '@/features/journal/journalApi';
import { useCachedQuery, type QueryState } from '@/hooks/useCachedQuery';
import { isTransientError } from '@/services/api/errors';
import { useGetTradeQuery, type JournalTrade, type TradeDetail } from '@/services/api/generated';

/** A trade that is known only from the cached journal lacks its fills and stop changes. */
export type LoadedTrade = JournalTrade & Partial<TradeDetail>;

export function useTrade(tradeId: string): QueryState<LoadedTrade> {
  const query = useCachedQuery(useGetTradeQuery({ tradeId }));
  const listedTrade = useCachedTrade(tradeId);
  return { ...query, data: query.data ?? (isTransientError(query.error) ? listedTrade : undefined) };
}
