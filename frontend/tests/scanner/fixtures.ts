import type { RuleResult, ScanMatch, ScannerStatus, ScanResult } from '@/services/api/generated';

function buildMatch(symbol: string, direction: ScanMatch['direction']): ScanMatch {
  return {
    asset: {
      assetClass: 'stock',
      currency: 'USD',
      displaySymbol: symbol,
      name: 'Inc.',
      pricePrecision: 2,
      symbol,
    },
    direction,
    limitValues: [180.5],
    measuredValues: [187.42],
    planId: direction,
    price: 187.42,
    priceTime: '2026-03-04T14:30:00Z',
    sparkline: [180, 187.42],
    symbol,
  };
}

export const SCAN_RESULT: ScanResult = {
  accountRules: [],
  checkedAssetCount: 640,
  combinedFunnel: [{ assetCount: 2, sentence: 'Daily close above/below SMA 200' }],
  isSimulated: false,
  lastBarClosedAt: '2026-03-04T14:30:00Z',
  matchCount: 2,
  matches: [buildMatch('NVDA', 'long'), buildMatch('NKE', 'short')],
  nextScanAt: null,
  plans: (['long', 'short'] as const).map((direction) => {
    const sentence = `Daily close ${direction === 'long' ? 'above' : 'below'} SMA 200`;
    return {
      conditions: [{ isPrice: true, limitLabel: 'SMA 200', measuredLabel: 'close', sentence }],
      direction,
      funnel: [{ assetCount: 1, sentence }],
      id: direction,
      matchCount: 1,
      name: `Breakout ${direction}`,
      version: 1,
    };
  }),
  scannedAt: '2026-03-04T15:00:00Z',
  skipped: [{ reason: 'staleBars', symbols: ['DAX', 'HSI'] }],
  skippedAssetCount: 2,
  timeframe: '1d',
  title: 'Breakout',
};

export const READY_STATUS: ScannerStatus = {
  hasPlanChanged: false,
  isSetUp: true,
  lastScan: null,
  nextScanAt: null,
};

export const BROKEN_RULE: RuleResult = {
  detail: 'This would be trade 6',
  key: 'maxTradesPerDay',
  limit: 5,
  measure: 'number',
  measured: 6,
  reason: null,
  ruleId: 'maxTradesPerDay',
  sentence: 'At most 5 trades a day',
  state: 'broken',
  topic: 'discipline',
};
