import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { MetricGrid } from '@/components/ui/MetricGrid';
import { Spacing } from '@/constants/theme';
import { describeContents } from '@/features/imports/wording';
import type { ImportDetail } from '@/services/api/generated';
import { formatNumber } from '@/utils/numbers';

type PreviewSummaryCardProps = { detail: ImportDetail };

export function PreviewSummaryCard({ detail }: PreviewSummaryCardProps) {
  const { existingTradeCount, formatName, invalidRowCount, newTradeCount } = detail;
  return (
    <Card leadTone="accent" style={styles.card}>
      <ListRow leading={<IconCircle name="file" />} subtitle={describeContents(detail)} title={formatName} />
      <MetricGrid
        metrics={[
          {
            color: newTradeCount ? 'success' : 'text',
            label: 'New trades',
            value: formatNumber(newTradeCount),
          },
          { label: 'Already in', value: formatNumber(existingTradeCount) },
          {
            color: invalidRowCount ? 'danger' : 'text',
            label: 'Problems',
            value: formatNumber(invalidRowCount),
          },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The row has its own padding.
  card: { gap: Spacing.xs, paddingTop: Spacing.sm },
});
