import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useIsNarrow } from '@/components/ui/textMetrics';
import { Colors, Radii, Spacing } from '@/constants/theme';
import { TIMEFRAME_LABELS } from '@/features/market/labels';
import { getTrendStyle } from '@/features/reports/wording';
import type { ReportTrend } from '@/services/api/generated';

type TrendTilesProps = { trends: ReportTrend[] };

export function TrendTiles({ trends }: TrendTilesProps) {
  const isNarrow = useIsNarrow();
  if (trends.length === 0) return null;
  return (
    <Row isWrapping style={styles.row}>
      {trends.map(({ dir, tf }) => {
        const { icon, label, tone } = getTrendStyle(dir);
        return (
          <View key={tf} style={styles.tile}>
            <Text color="muted" variant="label">
              {TIMEFRAME_LABELS[tf]}
            </Text>
            <Row gap="xs">
              {!isNarrow && <Icon color={tone} name={icon} size={14} />}
              <Text color={tone} variant="control">
                {label}
              </Text>
            </Row>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  tile: {
    backgroundColor: Colors.tile,
    borderRadius: Radii.tile,
    flexGrow: 1,
    gap: 2,
    minWidth: '31%',
    padding: Spacing.sm,
  },
});
