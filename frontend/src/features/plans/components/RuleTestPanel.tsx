import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { Colors, Radii, Spacing } from '@/constants/theme';
import { useRuleTest } from '@/features/plans/ruleQueries';
import type { Rule } from '@/features/plans/rules';
import { QueryView } from '@/features/shared/QueryView';
import type { RuleTest, RuleTestGroup, Side } from '@/services/api/generated';
import { openPaywall } from '@/utils/navigation';
import { formatCount, formatMoney, formatNumber, formatPercent, getSignTone } from '@/utils/numbers';

const SEGMENTS = [
  { color: Colors.success, state: 'followed' },
  { color: Colors.danger, state: 'broken' },
  { color: Colors.border, state: 'open' },
] as const;

type RuleTestPanelProps = { direction: Side; rule: Rule };

/** How the user's past trades fare under `rule` as it is now set. */
export function RuleTestPanel({ direction, rule }: RuleTestPanelProps) {
  const { isOutdated, query } = useRuleTest(rule, direction);
  const noun = rule.topic === 'entry' ? `past ${direction} trade` : 'past trade';
  return (
    <QueryView isCompact query={query} skeleton={<Skeleton height={104} />}>
      {(test) => (
        <View aria-busy={isOutdated} style={[styles.panel, isOutdated && styles.outdated]}>
          <Text color="muted" variant="label">
            {test.tradeCount > 0
              ? `Tested on your ${formatCount(test.tradeCount, noun)}`
              : 'Test on past trades'}
          </Text>
          {test.tradeCount > 0 ? (
            <TestResult test={test} />
          ) : (
            <Text color="muted" variant="caption">
              No closed trade fits this rule yet. Add or import trades to test it.
            </Text>
          )}
          {test.hiddenTradeCount > 0 && (
            <TextButton
              label={`Include ${formatCount(test.hiddenTradeCount, 'older trade')} with Pro`}
              onPress={() => openPaywall('history')}
            />
          )}
        </View>
      )}
    </QueryView>
  );
}

function TestResult({ test }: { test: RuleTest }) {
  return (
    <>
      <View style={styles.bar}>
        {SEGMENTS.filter(({ state }) => test[state].count > 0).map(({ color, state }) => (
          <View
            key={state}
            style={[styles.segment, { backgroundColor: color, flexGrow: test[state].count }]}
          />
        ))}
      </View>
      <Row isSpread>
        <GroupResult currency={test.currency} group={test.followed} label="followed" />
        <GroupResult align="right" currency={test.currency} group={test.broken} label="broken" />
      </Row>
      {test.open.count > 0 && (
        <Text color="muted" variant="caption">
          {`${formatNumber(test.open.count)} open (${formatGroupPnl(test.open, test.currency)}) · ${test.openDetail}`}
        </Text>
      )}
      {test.unconvertedCount > 0 && (
        <Text color="muted" variant="caption">
          P&L leaves out {formatCount(test.unconvertedCount, 'trade')} without an exchange rate.
        </Text>
      )}
    </>
  );
}

function formatGroupPnl({ count, pnl }: RuleTestGroup, currency: string): string {
  if (count === 0) return '—';
  return formatMoney(pnl, currency, { isSigned: true, isWhole: Math.abs(Number(pnl)) >= 100 });
}

type GroupResultProps = { align?: 'right'; currency: string; group: RuleTestGroup; label: string };

function GroupResult({ align, currency, group, label }: GroupResultProps) {
  const winRate =
    group.winRate === null ? '' : ` · ${formatPercent(group.winRate * 100, { decimals: 0 })}\u00a0won`;
  return (
    <View accessible style={styles.group}>
      <Text align={align} color={getSignTone(group.pnl)} isNumeric variant="strong">
        {formatGroupPnl(group, currency)}
      </Text>
      <Text align={align} color="muted" variant="caption">
        {`${formatNumber(group.count)} ${label}${winRate}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  group: { alignSelf: 'flex-start', flexShrink: 1 },
  outdated: { opacity: 0.6 },
  panel: { backgroundColor: Colors.tile, borderRadius: Radii.tile, gap: Spacing.sm, padding: Spacing.md },
  segment: { borderRadius: Radii.pill, height: 8, minWidth: 8 },
});
