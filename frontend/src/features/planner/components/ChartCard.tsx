import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DashedSwatch } from '@/components/charts/DashedSwatch';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Spacing } from '@/constants/theme';
import { FreshnessLabel } from '@/features/market/components/FreshnessLabel';
import { useMarketPolling } from '@/features/market/freshness';
import { TIMEFRAME_OPTIONS } from '@/features/market/labels';
import { CHART_HEIGHT, PlannerChart, type LineProps } from '@/features/planner/components/PlannerChart';
import { QueryView } from '@/features/shared/QueryView';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useListBarsQuery, useListLevelsQuery, type Timeframe } from '@/services/api/generated';

const BAR_COUNT = 400;

type ChartCardProps = LineProps & { initialTimeframe: Timeframe; symbol: string };

export function ChartCard({ initialTimeframe, symbol, ...lineProps }: ChartCardProps) {
  const [timeframe, setTimeframe] = useState(initialTimeframe);
  const bars = useCachedQuery(useListBarsQuery({ limit: BAR_COUNT, symbol, timeframe }, useMarketPolling()));
  const levels = useCachedQuery(useListLevelsQuery({ symbol, timeframe }));

  return (
    <Card style={styles.card}>
      <SegmentedControl
        label="Timeframe"
        onChange={setTimeframe}
        options={TIMEFRAME_OPTIONS}
        value={timeframe}
      />
      <View style={styles.chart}>
        <QueryView isCompact query={bars} skeleton={<Skeleton height={CHART_HEIGHT} />}>
          {(series) =>
            series.items.length > 0 ? (
              <PlannerChart
                key={timeframe}
                levels={levels.data?.items ?? []}
                series={series}
                {...lineProps}
              />
            ) : (
              <Text align="center" color="muted">
                No prices on this timeframe. Choose another.
              </Text>
            )
          }
        </QueryView>
      </View>
      <Row isSpread isWrapping>
        {bars.data?.asOf ? <FreshnessLabel {...bars.data} asOf={bars.data.asOf} /> : null}
        {levels.data?.items.length ? (
          <Row gap="xs">
            <DashedSwatch tone="muted" />
            <Text color="muted" variant="caption">
              Key levels
            </Text>
          </Row>
        ) : null}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: Spacing.sm, padding: Spacing.md },
  chart: { justifyContent: 'center', minHeight: CHART_HEIGHT },
});
