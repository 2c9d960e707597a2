import { router, type Href } from 'expo-router';

import { useMarkInboxReadMutation, type InboxItem } from '@/services/api/generated';

function getDestination({ id, reviewId, symbol, tradeId, type }: InboxItem): Href {
  if (type === 'briefing') return { params: { id }, pathname: '/briefing/[id]' };
  if (reviewId) return { params: { id: reviewId }, pathname: '/reviews/[id]' };
  if (tradeId) return { params: { id: tradeId }, pathname: '/trade/[id]' };
  if (symbol) return { params: { symbol }, pathname: '/asset/[symbol]' };
  return '/trades';
}

/** Returns a function that marks an item read and opens its subject. */
export function useOpenInboxItem(): (item: InboxItem) => void {
  const [markRead] = useMarkInboxReadMutation();

  return (item) => {
    if (item.readAt === null) void markRead({ inboxSelection: { itemId: item.id } });
    router.push(getDestination(item));
  };
}
