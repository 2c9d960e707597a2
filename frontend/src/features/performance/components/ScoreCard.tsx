import { StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Colors, getTint, Spacing } from '@/constants/theme';
import { formatShare } from '@/features/performance/format';
import type { ScoreBreakdown, WeekScore } from '@/services/api/generated';
import { formatDate } from '@/utils/dates';
import { formatCount, formatNumber } from '@/utils/numbers';

const MAX_BAR_HEIGHT = 56;
const MAX_WEEK_COUNT = 52;
const MAX_LABELLED_WEEK_COUNT = 12;

type ScoreCardProps = { breakdown: ScoreBreakdown; weeklyScores: readonly WeekScore[] };

export function ScoreCard({ breakdown, weeklyScores }: ScoreCardProps) {
  const {
    baseScore,
    compliantTradeCount,
    evaluatedRuleCount,
    followedRuleCount,
    penalizedTagCount,
    tagPenalty,
    tradeCount,
  } = breakdown;
  const hasRules = evaluatedRuleCount > 0;
  const renderFigure = (text: string, color?: 'warning') => (
    <Text color={color} isNumeric variant="heading">
      {text}
    </Text>
  );

  return (
    <ListCard>
      <ListRow
        subtitle={
          hasRules
            ? `${formatNumber(followedRuleCount)} of ${formatCount(evaluatedRuleCount, 'check')}`
            : 'No rule was checked. Save a plan to score your rules.'
        }
        title={hasRules ? 'Rules followed' : 'Tags only'}
        trailing={renderFigure(String(baseScore))}
      />
      <ListRow
        subtitle={`${formatCount(penalizedTagCount, 'tag')}, 5 points each${weeklyScores.length > 1 ? ', added up over the whole range' : ''}`}
        title="FOMO and Revenge"
        trailing={renderFigure(formatNumber(-tagPenalty), tagPenalty > 0 ? 'warning' : undefined)}
      />
      {hasRules && (
        <ListRow
          subtitle={`${formatNumber(compliantTradeCount)} of ${formatCount(tradeCount, 'trade')}`}
          title="Broke no rule"
          trailing={renderFigure(formatShare(compliantTradeCount / tradeCount))}
        />
      )}
      {weeklyScores.length > 1 && <WeeklyScores weeks={weeklyScores.slice(-MAX_WEEK_COUNT)} />}
    </ListCard>
  );
}

function WeeklyScores({ weeks }: { weeks: readonly WeekScore[] }) {
  const hasLabels = weeks.length <= MAX_LABELLED_WEEK_COUNT;
  return (
    <View style={styles.weeks}>
      <Text variant="strong">Week by week</Text>
      <View
        accessible
        aria-label={`Weekly scores, oldest first: ${weeks.map(({ score }) => score).join(', ')}`}
        role="img"
        style={[styles.bars, { gap: hasLabels ? Spacing.xs : 2 }]}
      >
        {weeks.map(({ monday, score }) => (
          <View key={monday} style={styles.column}>
            {hasLabels && (
              <Text align="center" allowFontScaling={false} variant="micro">
                {score}
              </Text>
            )}
            <View style={[styles.bar, { height: Math.max(2, (MAX_BAR_HEIGHT * score) / 100) }]} />
          </View>
        ))}
      </View>
      <Row isSpread>
        {[...weeks.slice(0, 1), ...weeks.slice(-1)].map(({ monday, score }) => (
          <Text color="muted" key={monday} variant="caption">
            {formatDate(monday)}
            {!hasLabels && ` · ${score}`}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: getTint('accent', 0.3), borderTopColor: Colors.accent, borderTopWidth: 2 },
  bars: { alignItems: 'flex-end', flexDirection: 'row' },
  column: { flex: 1, gap: 2 },
  weeks: { gap: Spacing.sm, paddingVertical: Spacing.md },
});
