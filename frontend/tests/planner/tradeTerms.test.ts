import {
  computeFigures,
  findSideErrors,
  getInitialPrices,
  mirrorPrices,
} from '@/features/planner/tradeTerms';

import { INSTRUMENT } from './fixtures';

const LONG_TERMS = { entry: '100', fees: '0', qty: '10', side: 'long', stop: '95', target: '115' } as const;

test('figures apply the multiplier, the fees and the exchange rate', () => {
  const future = { ...INSTRUMENT, figureRate: '1.25', multiplier: '50' };

  expect(computeFigures({ ...LONG_TERMS, fees: '4', qty: '2' }, future)).toEqual({
    possibleProfit: '1870',
    rewardRisk: 3,
    totalRisk: '630',
  });
});

test('figures have no binary rounding error', () => {
  const terms = { ...LONG_TERMS, entry: '1.1003', qty: '100000', stop: '1.1001', target: '1.1007' };

  expect(computeFigures(terms, INSTRUMENT)).toEqual({ possibleProfit: '40', rewardRisk: 2, totalRisk: '20' });
});

test('a short needs its stop above the entry and its target below', () => {
  expect(findSideErrors('short', LONG_TERMS)).toEqual({
    stop: 'Must be above entry.',
    target: 'Must be below entry.',
  });
});

test('a stop at the entry gives no figures', () => {
  expect(computeFigures({ ...LONG_TERMS, stop: '100' }, INSTRUMENT)).toBeNull();
});

test('the first target of a volatile short stays above 0', () => {
  const volatile = { ...INSTRUMENT, chartStart: { atr: 60, price: 100, timeframe: '1d' as const } };

  expect(getInitialPrices('short', volatile)).toEqual({ entry: '100.00', stop: '125.00', target: '50.00' });
});

test('mirroring keeps the distances', () => {
  expect(mirrorPrices(LONG_TERMS)).toEqual({ entry: '100', stop: '105', target: '85' });
});
