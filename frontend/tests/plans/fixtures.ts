import type { CatalogIndicator, CatalogParameter, RuleCatalog, TradingPlan } from '@/services/api/generated';

export function buildParameter(fields: Partial<CatalogParameter> & Pick<CatalogParameter, 'key' | 'kind'>) {
  const defaults = { atLeastKey: null, default: 1, differentKey: null, maximum: null, minimum: null };
  return { ...defaults, label: fields.key, options: [], step: null, suffix: '', ...fields };
}

const PERIOD = { default: 14, isInteger: true, lessThanKey: null, maximum: 200, minimum: 2 };

const RSI: CatalogIndicator = {
  description: '',
  key: 'rsi',
  label: 'RSI',
  lines: [{ key: 'value', label: 'Value' }],
  maximumValue: 100,
  minimumValue: 0,
  needsVolume: false,
  parameters: [{ ...PERIOD, key: 'period', label: 'Period' }],
  scale: 'oscillator',
};

export const CATALOG: RuleCatalog = {
  indicators: [
    RSI,
    { ...RSI, key: 'sma', label: 'SMA', maximumValue: 1e12, scale: 'price' },
    {
      ...RSI,
      key: 'macd',
      label: 'MACD',
      parameters: [
        { ...PERIOD, key: 'fast', label: 'Fast', lessThanKey: 'slow' },
        { ...PERIOD, key: 'slow', label: 'Slow' },
      ],
      scale: 'priceDifference',
    },
  ],
  maxConditionCount: 10,
  maxNameLength: 60,
  maxPercent: 100,
  maxWithinBars: 50,
  rules: [
    {
      key: 'maxRiskPerTrade',
      parameters: [
        buildParameter({
          key: 'unit',
          kind: 'choice',
          options: [
            { label: '% of account', value: 'percent' },
            { label: 'Amount', value: 'amount' },
          ],
        }),
        buildParameter({
          key: 'value',
          kind: 'limit',
          label: 'Limit',
          maximum: 1e9,
          minimum: 0.01,
          step: 0.25,
        }),
      ],
      title: 'Risk per trade',
      topic: 'risk',
    },
  ],
  templates: [],
};

export const PLAN: TradingPlan = {
  direction: 'long',
  id: '00000000-0000-4000-8000-0000000000a1',
  isDefault: true,
  isScannerPlan: false,
  name: 'Breakout long',
  rules: [
    {
      enabled: true,
      id: 'maxRiskPerTrade',
      key: 'maxRiskPerTrade',
      params: { unit: 'percent', value: 1 },
      sentence: 'Risk at most 1% on one trade',
      title: 'Risk per trade',
      topic: 'risk',
    },
  ],
  template: 'breakout',
  updatedAt: '2026-03-04T15:00:00Z',
  version: 1,
};
