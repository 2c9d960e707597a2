import type { CandleSeries, PlanCheck, PlannerInstrument } from '@/services/api/generated';

const ASSET = {
  assetClass: 'stock',
  currency: 'USD',
  displaySymbol: 'AAPL',
  name: 'Apple',
  pricePrecision: 2,
  symbol: 'AAPL',
} as const;

export const INSTRUMENT: PlannerInstrument = {
  asset: { ...ASSET, nextEarningsDate: null, timeframes: ['1h'] },
  chartStart: { atr: 2.5, price: 100, timeframe: '1h' },
  currency: 'USD',
  figureCurrency: 'USD',
  figureRate: '1',
  multiplier: '1',
  sizeUnit: 'shares',
  symbol: 'AAPL',
};

export const CANDLES: CandleSeries = {
  asOf: '2026-03-04T15:00:00Z',
  asset: ASSET,
  isSimulated: false,
  isStale: false,
  items: Array.from({ length: 100 }, (_, index) => ({
    close: 100,
    high: 101,
    low: 98,
    open: 99,
    time: new Date(Date.UTC(2026, 1, 28, index)).toISOString(),
    volume: 1000,
  })),
  timeframe: '1h',
};

export const CHECK: PlanCheck = {
  currency: 'USD',
  possibleProfit: '500',
  qty: '50',
  rewardRisk: 2,
  riskRuleQty: '50',
  ruleResults: [],
  totalRisk: '250',
};
