import type { AssetSummary, Quote, Watchlist } from '@/services/api/generated';

export function buildAsset(symbol: string): AssetSummary {
  return {
    assetClass: 'stock',
    currency: 'USD',
    displaySymbol: symbol,
    name: `${symbol} Inc.`,
    pricePrecision: 2,
    symbol,
  };
}

export function buildQuote(symbol: string, overrides: Partial<Quote> = {}): Quote {
  return {
    asOf: new Date().toISOString(),
    change: 2,
    changePct: 2,
    isLive: true,
    isMarketOpen: true,
    isSimulated: false,
    isStale: false,
    price: 102,
    symbol,
    ...overrides,
  };
}

export function buildWatchlist(quotes: Quote[]): Watchlist {
  return {
    hiddenItemCount: 0,
    items: quotes.map((quote) => ({ asset: buildAsset(quote.symbol), quote, sparkline: [100, 101] })),
    maxItemCount: 3,
    nextCursor: null,
  };
}
