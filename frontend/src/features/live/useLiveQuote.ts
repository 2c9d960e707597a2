import { useEffect } from 'react';

import type { Quote } from '@/services/api/generated';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectLiveQuote, symbolSubscribed, symbolUnsubscribed } from '@/store/liveQuotes';

/** Returns the newer of `fetchedQuote` and the socket's. A tick renders only the callers for its symbol. */
export function useLiveQuote(symbol: string, fetchedQuote?: Quote | null): Quote | undefined {
  const dispatch = useAppDispatch();
  const liveQuote = useAppSelector((state) => selectLiveQuote(state, symbol));

  useEffect(() => {
    dispatch(symbolSubscribed(symbol));
    return () => void dispatch(symbolUnsubscribed(symbol));
  }, [dispatch, symbol]);

  if (!fetchedQuote || !liveQuote) return fetchedQuote ?? liveQuote;
  // On a tie the fetched quote wins, since only it can report that the feed has stopped.
  return Date.parse(liveQuote.asOf) > Date.parse(fetchedQuote.asOf) ? liveQuote : fetchedQuote;
}
