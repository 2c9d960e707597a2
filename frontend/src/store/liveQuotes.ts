import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Quote } from '@/services/api/generated';

type LiveQuotesState = {
  quotes: Record<string, Quote>;
  /** How many mounted components show each symbol. */
  subscriberCounts: Record<string, number>;
};

export type LiveMessage = { payload: unknown; type: string };

const initialState: LiveQuotesState = { quotes: {}, subscriberCounts: {} };

export const liveQuotesSlice = createSlice({
  initialState,
  name: 'liveQuotes',
  reducers: {
    liveMessageReceived(state, { payload: message }: PayloadAction<LiveMessage>) {
      if (message.type !== 'quotes') return;
      for (const quote of message.payload as Quote[]) state.quotes[quote.symbol] = quote;
    },
    symbolSubscribed(state, { payload: symbol }: PayloadAction<string>) {
      state.subscriberCounts[symbol] = (state.subscriberCounts[symbol] ?? 0) + 1;
    },
    symbolUnsubscribed(state, { payload: symbol }: PayloadAction<string>) {
      const count = state.subscriberCounts[symbol] ?? 0;
      if (count > 1) state.subscriberCounts[symbol] = count - 1;
      else delete state.subscriberCounts[symbol];
    },
  },
  selectors: {
    selectLiveQuote: (state, symbol: string) => state.quotes[symbol],
    selectSubscribedSymbols: createSelector((state: LiveQuotesState) => state.subscriberCounts, Object.keys),
  },
});

export const { liveMessageReceived, symbolSubscribed, symbolUnsubscribed } = liveQuotesSlice.actions;
export const { selectLiveQuote, selectSubscribedSymbols } = liveQuotesSlice.selectors;
