import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { Spacing } from '@/constants/theme';
import { SkippedSheet } from '@/features/scanner/components/SkippedSheet';
import { useAccount } from '@/hooks/useAccount';
import type { FunnelStep, ScanResult, Side } from '@/services/api/generated';
import { formatDateTime, formatTime, isToday } from '@/utils/dates';
import { formatCount, formatNumber } from '@/utils/numbers';

export type DirectionFilter = Side | 'all';

type ScanSummaryProps = {
  direction: DirectionFilter;
  /** False for the results of an earlier scan. */
  isFresh: boolean;
  isScanning: boolean;
  result: ScanResult;
};

function listFunnels(
  result: ScanResult,
  direction: DirectionFilter,
): { name: string; steps: FunnelStep[] }[] {
  if (direction === 'all' && result.combinedFunnel)
    return [{ name: result.title, steps: result.combinedFunnel }];
  return result.plans
    .filter((plan) => direction === 'all' || plan.direction === direction)
    .map(({ funnel, name }) => ({ name, steps: funnel }));
}

function formatLastBarLabel(time: string, timezone: string): string {
  return isToday(time, timezone) ? `${formatTime(time, timezone)} bar` : formatDateTime(time, timezone);
}

/** The lead card: the match count, the age of the data, and how many assets survive each condition. */
export function ScanSummary({ direction, isFresh, isScanning, result }: ScanSummaryProps) {
  const { timezone } = useAccount();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { checkedAssetCount, isSimulated, lastBarClosedAt, matchCount, skippedAssetCount } = result;
  const funnels = listFunnels(result, direction);
  const coverage = [
    `${formatCount(checkedAssetCount, 'asset')} checked`,
    skippedAssetCount > 0 && `${formatNumber(skippedAssetCount)} skipped`,
    isSimulated && 'Simulated data',
  ].filter(Boolean);
  const coverageText = (
    <Text color="muted" style={styles.shrinking} variant="caption">
      {coverage.join(' · ')}
    </Text>
  );

  return (
    <Card leadTone="accent" style={styles.card}>
      <Row isWrapping>
        <Text isNumeric variant="hero">
          {formatNumber(matchCount)}
        </Text>
        <Text style={styles.title} variant="control">
          {matchCount === 1 ? 'match' : 'matches'} for {result.title}
        </Text>
        {isScanning ? (
          <Badge label="Scanning" tone="accent" />
        ) : (
          lastBarClosedAt && (
            <Badge
              label={formatLastBarLabel(lastBarClosedAt, timezone)}
              tone={isFresh ? 'success' : 'muted'}
            />
          )
        )}
      </Row>
      {skippedAssetCount > 0 ? (
        <Touchable hitSlop={Spacing.lg} onPress={() => setIsSheetVisible(true)}>
          <Row gap="xs">
            {coverageText}
            <Icon color="accent" name="info" size={14} />
          </Row>
        </Touchable>
      ) : (
        coverageText
      )}
      {funnels.map(({ name, steps }, funnelIndex) => (
        <Fragment key={funnelIndex}>
          {funnels.length > 1 && (
            <Text color="muted" variant="label">
              {name}
            </Text>
          )}
          {steps.map(({ assetCount, sentence }, index) => (
            <Row key={index}>
              <Text style={styles.growing} variant="caption">
                {sentence}
              </Text>
              <View style={styles.bar}>
                <ProgressBar
                  fraction={assetCount / checkedAssetCount}
                  label={`Assets left after ${sentence}`}
                />
              </View>
              <Text align="right" color="muted" isNumeric style={styles.count} variant="caption">
                {formatNumber(assetCount)}
              </Text>
            </Row>
          ))}
        </Fragment>
      ))}
      <SkippedSheet
        groups={result.skipped}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { width: '24%' },
  card: { gap: Spacing.sm },
  count: { minWidth: 26 },
  growing: { flex: 1 },
  shrinking: { flexShrink: 1 },
  // The badge moves to the next line before the title gets narrower than this.
  title: { flexBasis: 130, flexGrow: 1 },
});
