import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Spacing } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { JournalDay } from '@/services/api/generated';
import { formatDayLabel } from '@/utils/dates';
import { formatCount, formatMoney, getSignTone } from '@/utils/numbers';

type DayHeaderProps = { isFirst: boolean; summary: JournalDay };

export function DayHeader({ isFirst, summary: { day, totals, tradeCount } }: DayHeaderProps) {
  const { timezone } = useAccount();
  const now = useCurrentTime();
  const label = formatDayLabel(day, timezone, now);
  return (
    <Row isSpread style={[styles.header, !isFirst && styles.spaced]}>
      <Text color="muted" role="heading" style={styles.label} variant="label">
        {label} · {formatCount(tradeCount, 'trade')}
      </Text>
      <View>
        {totals.map(({ amount, currency }) => (
          <Text align="right" color={getSignTone(amount)} isNumeric key={currency} variant="caption">
            {formatMoney(amount, currency, { isSigned: true })}
          </Text>
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-end', paddingBottom: Spacing.sm, paddingHorizontal: 2 },
  label: { flexShrink: 1 },
  spaced: { paddingTop: Spacing.lg },
});
