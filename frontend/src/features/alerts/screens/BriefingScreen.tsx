import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { MetricGrid } from '@/components/ui/MetricGrid';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonCard } from '@/components/ui/SkeletonCard';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Text } from '@/components/ui/Text';
import { AssetRow } from '@/features/market/components/AssetRow';
import { FreshnessLabel } from '@/features/market/components/FreshnessLabel';
import { NewsRow } from '@/features/market/components/NewsRow';
import { openAsset } from '@/features/market/navigation';
import { QueryView } from '@/features/shared/QueryView';
import { RiskDisclaimer } from '@/features/shared/RiskDisclaimer';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useGetBriefingQuery, type Briefing, type BriefingQuote } from '@/services/api/generated';
import { formatDate } from '@/utils/dates';
import { formatCount, formatMoney, formatPercent, formatPrice, getSignTone } from '@/utils/numbers';

export function BriefingScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const briefing = useCachedQuery(useGetBriefingQuery({ itemId: id }));

  return (
    <Screen
      subtitle={briefing.data && formatDate(briefing.data.day, { hasWeekday: true })}
      title="Morning briefing"
    >
      <QueryView
        query={briefing}
        skeleton={
          <>
            <SkeletonCard height={110} />
            <SkeletonRows />
          </>
        }
      >
        {(data) => <BriefingContent {...data} />}
      </QueryView>
    </Screen>
  );
}

function BriefingContent({ createdAt, earnings, headlines, limits, quotes, summary, yesterday }: Briefing) {
  const isSimulated = quotes.some(({ quote }) => quote.isSimulated);

  return (
    <>
      <Card leadTone="accent">
        <Text variant="bodyLarge">{summary}</Text>
        <FreshnessLabel asOf={createdAt} isSimulated={isSimulated} isStale={false} />
      </Card>
      {yesterday && (
        <MetricGrid
          metrics={[
            {
              caption: formatCount(yesterday.tradeCount, 'closed trade'),
              color: getSignTone(yesterday.netPnl),
              label: 'Yesterday',
              value: formatMoney(yesterday.netPnl, yesterday.currency, { isSigned: true }),
            },
            { caption: 'out of 100', label: 'Score', value: String(yesterday.score ?? '—') },
          ]}
        />
      )}
      {quotes.length === 0 && (
        <Notice
          action={{ label: 'Search', onPress: () => router.push('/search') }}
          icon="star"
          message="Watch an asset, and your next briefing covers its price and earnings."
        />
      )}
      <ListSection title="Watchlist">
        {quotes.map((item) => (
          <QuoteRow key={item.asset.symbol} {...item} />
        ))}
      </ListSection>
      <ListSection title="Earnings ahead">
        {earnings.map(({ asset, day }) => (
          <AssetRow
            asset={asset}
            key={`${asset.symbol} ${day}`}
            onPress={() => openAsset(asset.symbol)}
            trailing={<Text variant="strong">{formatDate(day, { hasWeekday: true })}</Text>}
          />
        ))}
      </ListSection>
      <ListSection title="Your limits">
        {limits.map(({ detail, key, title }) => (
          <ListRow key={key} title={title} value={detail} />
        ))}
      </ListSection>
      <ListSection title="Headlines">
        {headlines.map((item) => (
          <NewsRow item={item} key={item.id} />
        ))}
      </ListSection>
      <RiskDisclaimer />
    </>
  );
}

function ListSection({ children, title }: { children: ReactNode[]; title: string }) {
  if (children.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>{children}</ListCard>
    </>
  );
}

/** The price when the briefing was written, so it does not follow the live quote. */
function QuoteRow({ asset, quote: { changePct, isStale, price } }: BriefingQuote) {
  return (
    <AssetRow
      asset={asset}
      onPress={() => openAsset(asset.symbol)}
      trailing={
        <View style={styles.figures}>
          <Text isNumeric variant="strong">
            {formatPrice(price, asset.pricePrecision)}
          </Text>
          {isStale && (
            <Text color="warning" variant="caption">
              Out of date
            </Text>
          )}
          {!isStale && changePct !== null && (
            <Text color={getSignTone(changePct)} isNumeric variant="caption">
              {formatPercent(changePct, { isSigned: true })}
            </Text>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end', gap: 1 },
});
