import { StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/ui/ListCard';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { Spacing } from '@/constants/theme';
import { formatShare } from '@/features/performance/format';
import type { OpenTrades } from '@/features/performance/navigation';
import type { ListTradesApiArg, PerformanceGroup } from '@/services/api/generated';
import { formatCount, getSignTone, formatMoney } from '@/utils/numbers';

export type GetGroupFilters = (key: string) => ListTradesApiArg | undefined;

type GroupTableProps = {
  currency: string;
  /** Returns the journal filters of a row, which makes it pressable. */
  getFilters?: GetGroupFilters;
  groups: readonly PerformanceGroup[];
  onOpenTrades?: OpenTrades;
};

export function GroupTable({ currency, getFilters, groups, onOpenTrades }: GroupTableProps) {
  const largestAmount = Math.max(Number.MIN_VALUE, ...groups.map(({ netPnl }) => Math.abs(Number(netPnl))));

  function renderGroup({ key, label, netPnl, tradeCount, winCount }: PerformanceGroup) {
    const filters = getFilters?.(key);
    const content = (
      <>
        <Row isSpread>
          <View style={styles.label}>
            <Text variant="strong">{label}</Text>
            <Text color="muted" variant="caption">
              {formatCount(tradeCount, 'trade')} · {formatShare(winCount / tradeCount)} won
            </Text>
          </View>
          <Text color={getSignTone(netPnl)} isNumeric variant="strong">
            {formatMoney(netPnl, currency, { isSigned: true })}
          </Text>
        </Row>
        <View aria-hidden>
          <ProgressBar
            fraction={Math.abs(Number(netPnl)) / largestAmount}
            label={label}
            tone={getSignTone(netPnl)}
          />
        </View>
      </>
    );
    return filters && onOpenTrades ? (
      <Touchable key={key} onPress={() => onOpenTrades(label, filters)} style={styles.group}>
        {content}
      </Touchable>
    ) : (
      <View accessible key={key} style={styles.group}>
        {content}
      </View>
    );
  }

  return <ListCard>{groups.map(renderGroup)}</ListCard>;
}

const styles = StyleSheet.create({
  group: { gap: Spacing.sm, paddingVertical: Spacing.md },
  label: { flex: 1 },
});
