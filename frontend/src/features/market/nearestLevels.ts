import type { PriceLevel } from '@/services/api/generated';

/** Returns the nearest resistance and support of `levels`, which are sorted from the highest price. */
export function listNearestLevels(levels: readonly PriceLevel[]): PriceLevel[] {
  return [
    ...levels.filter(({ kind }) => kind === 'resistance').slice(-1),
    ...levels.filter(({ kind }) => kind === 'support').slice(0, 1),
  ];
}
