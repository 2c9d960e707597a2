import { useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconCircle } from '@/components/ui/IconCircle';
import { ListCard } from '@/components/ui/ListCard';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Text } from '@/components/ui/Text';
import { Colors, getTint, GUTTER, Radii, Spacing } from '@/constants/theme';
import { GroupTable } from '@/features/performance/components/GroupTable';
import { formatPeriod } from '@/features/performance/format';
import { openClosedTrades } from '@/features/performance/navigation';
import { FindingRow } from '@/features/reviews/components/FindingRow';
import { ReviewsLocked } from '@/features/reviews/components/ReviewsLocked';
import { QueryView } from '@/features/shared/QueryView';
import { ShareImageButton } from '@/features/shared/ShareImageButton';
import { useAccount } from '@/hooks/useAccount';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useGetReviewQuery, type TradeReview } from '@/services/api/generated';
import { formatCount } from '@/utils/numbers';

export function ReviewScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { hasReviews } = useAccount().limits;
  const query = useCachedQuery(useGetReviewQuery({ reviewId: id }));
  const findings = useRef<View>(null);
  const review = hasReviews ? query.data : undefined;

  function renderReview({
    byBrokenRule,
    byTag,
    currency,
    firstDay,
    focusPoints,
    lastDay,
    strengths,
  }: TradeReview) {
    return (
      <>
        <View collapsable={false} ref={findings} style={styles.findings}>
          <SectionHeader title="3 things to focus on" />
          <ListCard leadTone="analysis">
            {focusPoints.map((finding, index) => (
              <FindingRow
                currency={currency}
                finding={finding}
                key={finding.key}
                leading={<Rank rank={index + 1} />}
              />
            ))}
          </ListCard>
          {focusPoints.every(({ cost }) => cost === null) && (
            <Text color="muted" variant="caption">
              No costly habit stood out from chance, so these are plain facts.
            </Text>
          )}
          <SectionHeader title={strengths.length === 1 ? 'Your strength' : 'Your strengths'} />
          <ListCard>
            {strengths.map((finding) => (
              <FindingRow
                currency={currency}
                finding={finding}
                key={finding.key}
                leading={<IconCircle name="award" tone="success" />}
              />
            ))}
          </ListCard>
        </View>
        {byBrokenRule.length > 0 && (
          <>
            <SectionHeader title="Trades that broke a rule" />
            <GroupTable
              currency={currency}
              getFilters={(brokenRuleKey) => ({ brokenRuleKey, from: firstDay, to: lastDay })}
              groups={byBrokenRule}
              onOpenTrades={openClosedTrades}
            />
          </>
        )}
        <SectionHeader title="By tag" />
        <GroupTable currency={currency} groups={byTag} />
        <Text align="center" color="muted" variant="caption">
          About your own past trades. Not financial advice.
        </Text>
      </>
    );
  }

  return (
    <Screen
      actions={review && <ShareImageButton target={findings} title="Evenkeel review" />}
      onRefresh={query.refetch}
      subtitle={review && `${formatPeriod(review)} · ${formatCount(review.tradeCount, 'trade')}`}
      title="Your review"
    >
      {hasReviews ? (
        <QueryView query={query} skeleton={<SkeletonRows rowCount={6} />}>
          {renderReview}
        </QueryView>
      ) : (
        <ReviewsLocked />
      )}
    </Screen>
  );
}

function Rank({ rank }: { rank: number }) {
  return (
    <View style={styles.rank}>
      <Text allowFontScaling={false} color="analysis" variant="strong">
        {rank}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // The shared image includes this view's background and padding.
  findings: {
    backgroundColor: Colors.background,
    gap: Spacing.md,
    margin: -GUTTER,
    marginTop: 0,
    padding: GUTTER,
    paddingTop: 0,
  },
  rank: {
    alignItems: 'center',
    backgroundColor: getTint('analysis'),
    borderRadius: Radii.pill,
    height: 36,
    justifyContent: 'center',
    width: 36,
  },
});
