import type { AssetClass, Timeframe } from '@/services/api/generated';

export const ASSET_CLASS_LABELS: Record<AssetClass, string> = {
  stock: 'Stocks',
  crypto: 'Crypto',
  forex: 'Forex',
  etf: 'ETFs',
  index: 'Indices',
  commodity: 'Commodities',
};

export const TIMEFRAME_LABELS: Record<Timeframe, string> = {
  '5m': '5 min',
  '15m': '15 min',
  '1h': '1 hour',
  '1d': 'Daily',
};

export const TIMEFRAME_OPTIONS = (Object.keys(TIMEFRAME_LABELS) as Timeframe[]).map((value) => ({
  label: TIMEFRAME_LABELS[value],
  value,
}));

export const LEVEL_TITLES = { resistance: 'Resistance', support: 'Support' };
export const LEVEL_TONES = { resistance: 'warning', support: 'accent' } as const;
