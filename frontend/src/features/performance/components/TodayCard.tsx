import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Gauge } from '@/components/charts/Gauge';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SkeletonCard } from '@/components/ui/SkeletonCard';
import { Text } from '@/components/ui/Text';
import { useIsNarrow } from '@/components/ui/textMetrics';
import { Touchable } from '@/components/ui/Touchable';
import { Spacing, type Tone } from '@/constants/theme';
import { useMarketPolling } from '@/features/market/freshness';
import { QueryView } from '@/features/shared/QueryView';
import { useAccount } from '@/hooks/useAccount';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import {
  useGetPerformanceQuery,
  useGetPlanUsageQuery,
  type Performance,
  type ScoreBreakdown,
} from '@/services/api/generated';
import { formatDayLabel } from '@/utils/dates';
import { formatCount } from '@/utils/numbers';

const MAX_LIMIT_COUNT = 2;
const WARNING_FRACTION = 0.8;

function describeScore(breakdown: ScoreBreakdown | null): string {
  if (!breakdown) return 'No closed trades yet';
  const { evaluatedRuleCount, followedRuleCount, tradeCount } = breakdown;
  if (evaluatedRuleCount === 0) return `${formatCount(tradeCount, 'trade')}, scored on tags`;
  return `${followedRuleCount} of ${formatCount(evaluatedRuleCount, 'rule')} followed`;
}

function getUsageTone(fraction: number): Tone {
  if (fraction >= 1) return 'danger';
  return fraction >= WARNING_FRACTION ? 'warning' : 'accent';
}

/** Today's score, and the limits of the default plan that are nearest to being reached. */
export function TodayCard() {
  const { timezone } = useAccount();
  const now = useCurrentTime();
  const isNarrow = useIsNarrow();
  // Home stays mounted, and the day can end without any write that would refetch these.
  const polling = useMarketPolling();
  const today = useCachedQuery(useGetPerformanceQuery({ range: 'today' }, polling));
  const usage = useCachedQuery(useGetPlanUsageQuery(undefined, polling)).data;
  const limits = [...(usage?.limits ?? [])]
    .sort((first, second) => second.fraction - first.fraction)
    .slice(0, MAX_LIMIT_COUNT);

  function renderCard({ isSample, lastDay, scoreBreakdown }: Performance) {
    const breakdown = isSample ? null : scoreBreakdown;
    return (
      <Touchable onPress={() => router.navigate('/performance')}>
        <Card leadTone="accent" style={styles.card}>
          <Gauge size={isNarrow ? 72 : 96} label="Score" value={breakdown?.score ?? null} />
          <View style={styles.details}>
            <View>
              <Text color="muted" variant="label">
                {/* A cached reply can be from an earlier day. */}
                {formatDayLabel(lastDay, timezone, now)}
              </Text>
              <Text variant="heading">{describeScore(breakdown)}</Text>
            </View>
            {limits.map(({ detail, fraction, key, title }) => (
              <View key={key} style={styles.limit}>
                <Text color="muted" variant="caption">
                  {title}: {detail}
                </Text>
                <ProgressBar fraction={fraction} label={title} tone={getUsageTone(fraction)} />
              </View>
            ))}
            {limits.length === 0 && (
              <Text color="muted" variant="caption">
                The score rates how well you keep to your plan, not your profit.
              </Text>
            )}
          </View>
        </Card>
      </Touchable>
    );
  }

  return (
    <QueryView isCompact query={today} skeleton={<SkeletonCard height={130} />}>
      {renderCard}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', gap: Spacing.lg },
  details: { flex: 1, gap: 6 },
  limit: { gap: Spacing.xs },
});
