import {
  addDays,
  addMonths,
  eachWeekOfInterval,
  endOfMonth,
  format,
  isSameMonth,
  isSameWeek,
  parseISO,
  startOfMonth,
} from 'date-fns';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useIsNarrow } from '@/components/ui/textMetrics';
import { Touchable } from '@/components/ui/Touchable';
import { Colors, getTint, Radii, Spacing, TOUCH_TARGET } from '@/constants/theme';
import { formatAmount, formatCompactAmount } from '@/features/performance/format';
import type { OpenTrades } from '@/features/performance/navigation';
import type { CalendarDay, Performance } from '@/services/api/generated';
import { formatDate } from '@/utils/dates';
import { formatCount, getSignTone } from '@/utils/numbers';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const WEEK_OPTIONS = { weekStartsOn: 1 } as const;
const MIN_OPACITY = 0.12;
const MAX_OPACITY = 0.45;

type CalendarHeatmapProps = { onOpenTrades?: OpenTrades; performance: Performance };

/** One month at a time, or one row for a range within a week. */
export function CalendarHeatmap({ onOpenTrades, performance }: CalendarHeatmapProps) {
  const { calendar, currency, firstDay, lastDay } = performance;
  const isNarrow = useIsNarrow();
  const [month, setMonth] = useState(() => startOfMonth(parseISO(calendar.at(-1)?.day ?? lastDay)));
  const [start, end] = [parseISO(firstDay), parseISO(lastDay)];
  const isOneWeek = isSameWeek(start, end, WEEK_OPTIONS);
  const mondays = eachWeekOfInterval(
    isOneWeek ? { end, start } : { end: endOfMonth(month), start: month },
    WEEK_OPTIONS,
  );
  const totals = new Map(calendar.map((total) => [total.day, total]));
  const monthTotals = calendar.filter(({ day }) => isOneWeek || day.startsWith(format(month, 'yyyy-MM')));
  const largestAmount = Math.max(
    Number.MIN_VALUE,
    ...monthTotals.map(({ netPnl }) => Math.abs(Number(netPnl))),
  );

  function renderTradedDay(date: Date, { day, netPnl, tradeCount }: CalendarDay) {
    const opacity = MIN_OPACITY + ((MAX_OPACITY - MIN_OPACITY) * Math.abs(Number(netPnl))) / largestAmount;
    const title = formatDate(day, { hasWeekday: true });
    return (
      <Touchable
        aria-label={`${title}: ${formatAmount(netPnl, currency)}, ${formatCount(tradeCount, 'trade')}`}
        key={day}
        onPress={() => onOpenTrades?.(title, { from: day, to: day })}
        style={[styles.cell, { backgroundColor: getTint(getSignTone(netPnl), opacity) }]}
      >
        <Text allowFontScaling={false} variant="micro">
          {date.getDate()}
        </Text>
        <Text allowFontScaling={false} style={styles.amount} variant={isNarrow ? 'micro' : 'captionStrong'}>
          {formatCompactAmount(netPnl)}
        </Text>
      </Touchable>
    );
  }

  function renderDay(date: Date) {
    const day = format(date, 'yyyy-MM-dd');
    if (!isOneWeek && !isSameMonth(date, month)) return <View key={day} style={styles.cell} />;
    const total = totals.get(day);
    if (total) return renderTradedDay(date, total);
    return (
      <View
        aria-hidden
        key={day}
        style={[styles.cell, day >= firstDay && day <= lastDay && styles.dayInRange]}
      >
        <Text allowFontScaling={false} color="muted" variant="micro">
          {date.getDate()}
        </Text>
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      {!isOneWeek && !isSameMonth(start, end) && (
        <Row isSpread style={styles.monthHeader}>
          <IconButton
            icon="chevronLeft"
            isDisabled={month <= start}
            label="Previous month"
            onPress={() => setMonth(addMonths(month, -1))}
            variant="plain"
          />
          <Text variant="strong">{format(month, 'MMMM yyyy')}</Text>
          <IconButton
            icon="chevronRight"
            isDisabled={isSameMonth(month, end)}
            label="Next month"
            onPress={() => setMonth(addMonths(month, 1))}
            variant="plain"
          />
        </Row>
      )}
      <View aria-hidden style={styles.week}>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <Text align="center" color="muted" key={index} style={styles.weekday} variant="micro">
            {initial}
          </Text>
        ))}
      </View>
      {mondays.map((monday) => (
        <View key={monday.getTime()} style={styles.week}>
          {WEEKDAY_INITIALS.map((_, offset) => renderDay(addDays(monday, offset)))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  amount: { letterSpacing: -0.4 },
  card: { gap: 3, padding: Spacing.sm },
  cell: { alignItems: 'center', borderRadius: Radii.tile - 2, flex: 1, height: TOUCH_TARGET, paddingTop: 5 },
  dayInRange: { backgroundColor: Colors.tile },
  monthHeader: { marginTop: -Spacing.xs },
  week: { flexDirection: 'row', gap: 3 },
  weekday: { flex: 1, paddingVertical: Spacing.xs },
});
