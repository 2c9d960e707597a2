import type { RuleResult } from '@/services/api/generated';

/** Returns a tally such as "1 broken · 4 followed". */
export function describeStateCounts(results: readonly RuleResult[]): string {
  return (['broken', 'followed', 'open'] as const)
    .map((state) => ({ count: results.filter((result) => result.state === state).length, state }))
    .filter(({ count }) => count > 0)
    .map(({ count, state }) => `${count} ${state}`)
    .join(' · ');
}
