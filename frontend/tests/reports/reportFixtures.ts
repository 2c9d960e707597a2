import type { AssetSummary, PriceLevel, ReportDetail } from '@/services/api/generated';

export const NVDA: AssetSummary = {
  assetClass: 'stock',
  currency: 'USD',
  displaySymbol: 'NVDA',
  name: 'Nvidia',
  pricePrecision: 2,
  symbol: 'NVDA',
};

const LEVELS: PriceLevel[] = [
  { distancePct: 2.44, kind: 'resistance', lastTouchAt: '2026-01-06T14:30:00Z', price: 192, touchCount: 3 },
];

export const PENDING_REPORT: ReportDetail = {
  answer: null,
  asset: null,
  charts: [],
  createdAt: '2026-03-04T15:00:00Z',
  earningsDate: null,
  failure: null,
  hasImage: false,
  id: '00000000-0000-4000-8000-0000000000a1',
  isCharged: true,
  isCorrectable: false,
  levels: [],
  news: [],
  picture: null,
  question: 'Key levels on NVDA?',
  quote: null,
  requestedSymbol: '',
  sparkline: [],
  stage: 'measuring',
  status: 'pending',
  suggestions: [],
  symbol: null,
  timeframe: null,
  trends: [],
  volatilityPct: null,
  volatilityTimeframe: null,
};

export const DONE_REPORT: ReportDetail = {
  ...PENDING_REPORT,
  answer: 'Nearest daily resistance is 192.00.',
  asset: NVDA,
  charts: [
    { candles: [], levels: [], timeframe: '1h' },
    { candles: [], levels: LEVELS, timeframe: '1d' },
  ],
  levels: LEVELS,
  quote: {
    asOf: '2026-03-04T15:00:00Z',
    changePct: 2.14,
    day: '2026-03-04',
    isSimulated: false,
    isStale: false,
    price: 187.42,
  },
  sparkline: [180, 187.42],
  status: 'done',
  symbol: 'NVDA',
  timeframe: '1d',
  trends: [
    { dir: null, reason: 'No 15-minute prices', tf: '15m' },
    { dir: 'down', reason: 'Lower highs, below the 50 average', tf: '1h' },
    { dir: 'up', reason: 'Higher highs, above the 50 average', tf: '1d' },
  ],
  volatilityPct: 2.9,
  volatilityTimeframe: '1d',
};

export const FAILED_REPORT: ReportDetail = {
  ...PENDING_REPORT,
  failure: 'analysisError',
  isCharged: false,
  status: 'failed',
};
