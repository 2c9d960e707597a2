import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListCard } from '@/components/ui/ListCard';
import { ListCardItem } from '@/components/ui/ListCardItem';
import { ListRow } from '@/components/ui/ListRow';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { Spacing } from '@/constants/theme';
import { AccountRules } from '@/features/scanner/components/AccountRules';
import { MatchRow } from '@/features/scanner/components/MatchRow';
import { ScanNotices } from '@/features/scanner/components/ScanNotices';
import { ScanSummary, type DirectionFilter } from '@/features/scanner/components/ScanSummary';
import type { Scanner } from '@/features/scanner/useScanner';
import type { ScanMatch, ScanResult } from '@/services/api/generated';
import { openPaywall } from '@/utils/navigation';
import { formatCount, formatNumber } from '@/utils/numbers';

const QUOTE_PAGE_SIZE = 30;
const DIRECTION_LABELS = { all: 'All', long: 'Long', short: 'Short' };

type ScanResultsProps = { result: ScanResult; scanner: Scanner };

function getMatchKey({ direction, symbol }: ScanMatch): string {
  return `${symbol}:${direction}`;
}

function countMatches({ matchCount, plans }: ScanResult, direction: DirectionFilter): number {
  return direction === 'all'
    ? matchCount
    : (plans.find((plan) => plan.direction === direction)?.matchCount ?? 0);
}

export function ScanResults({ result, scanner }: ScanResultsProps) {
  const [selectedDirection, setDirection] = useState<DirectionFilter>('all');
  const [areValuesShown, setAreValuesShown] = useState(false);
  const hasBothDirections = result.plans.length > 1;
  const direction = hasBothDirections ? selectedDirection : 'all';
  const matches = result.matches.filter((match) => direction === 'all' || match.direction === direction);
  const hiddenCount = countMatches(result, direction) - matches.length;
  const hasCheckedAssets = result.checkedAssetCount > 0;

  function renderMatch(match: ScanMatch, index: number) {
    const pageStart = index - (index % QUOTE_PAGE_SIZE);
    const page = matches.slice(pageStart, pageStart + QUOTE_PAGE_SIZE);
    return (
      <ListCardItem isFirst={index === 0} isLast={index === matches.length - 1}>
        <MatchRow
          conditions={result.plans.find(({ id }) => id === match.planId)?.conditions ?? []}
          isExpanded={areValuesShown}
          match={match}
          pageSymbols={page.map(({ symbol }) => symbol).join(',')}
        />
      </ListCardItem>
    );
  }

  const header = (
    <View style={styles.header}>
      <ScanNotices scanner={scanner} />
      <ScanSummary
        direction={direction}
        isFresh={scanner.isFresh}
        isScanning={scanner.isScanning}
        result={result}
      />
      <AccountRules results={result.accountRules} />
      {hasBothDirections && hasCheckedAssets && (
        <SegmentedControl
          label="Direction"
          onChange={setDirection}
          options={(['all', 'long', 'short'] as const).map((value) => ({
            label: `${DIRECTION_LABELS[value]} ${formatNumber(countMatches(result, value))}`,
            value,
          }))}
          value={direction}
        />
      )}
      {matches.length > 0 && (
        <Row isSpread style={styles.listHeading}>
          <Text color={scanner.hasBrokenRule ? 'warning' : 'muted'} variant="label">
            {scanner.hasBrokenRule ? 'Entry conditions only' : 'Newest first'}
          </Text>
          <TextButton
            label={areValuesShown ? 'Hide values' : 'Show values'}
            onPress={() => setAreValuesShown(!areValuesShown)}
          />
        </Row>
      )}
    </View>
  );
  const footer = (
    <View style={styles.footer}>
      {hiddenCount > 0 && (
        <ListCard>
          <ListRow
            leading={<IconCircle name="lock" />}
            onPress={() => openPaywall('scans')}
            subtitle="Pro shows every match and scans as often as you like"
            title={formatCount(hiddenCount, 'more match', 'more matches')}
          />
        </ListCard>
      )}
      {hasCheckedAssets && countMatches(result, direction) === 0 && (
        <EmptyState
          icon="scanner"
          message="Nothing fits your rules on the last closed bar. Waiting is part of the plan."
          secondaryAction={{ label: 'Adjust rules', onPress: () => router.push('/scanner-setup') }}
          title="No matches"
        />
      )}
      {matches.length > 0 && (
        <Text align="center" color="muted" variant="caption">
          Matches are facts about your rules, not signals to buy or sell.
        </Text>
      )}
    </View>
  );

  return (
    <FlashList
      data={matches}
      keyExtractor={getMatchKey}
      ListFooterComponent={footer}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<PullToRefresh onRefresh={scanner.refresh} />}
      renderItem={({ index, item }) => renderMatch(item, index)}
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({
  footer: { gap: Spacing.md, paddingVertical: Spacing.md },
  header: { gap: Spacing.md, paddingBottom: Spacing.md },
  // The negative margin offsets the height of the button's touch target.
  listHeading: { marginVertical: -Spacing.md },
});
