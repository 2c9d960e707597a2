import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { MetricTile } from '@/components/ui/MetricTile';
import { Row } from '@/components/ui/Row';
import { describeContents } from '@/features/imports/wording';
import type { ImportDetail } from '@/services/api/generated';
import { formatNumber } from '@/utils/numbers';

type PreviewSummaryCardProps = { detail: ImportDetail };

export function PreviewSummaryCard({ detail }: PreviewSummaryCardProps) {
  const { existingTradeCount, formatName, invalidRowCount, newTradeCount } = detail;
  return (
    <Card leadTone="accent">
      <ListRow leading={<IconCircle name="file" />} subtitle={describeContents(detail)} title={formatName} />
      <Row isWrapping>
        <MetricTile
          color={newTradeCount ? 'success' : 'text'}
          label="New trades"
          value={formatNumber(newTradeCount)}
        />
        <MetricTile label="Already in" value={formatNumber(existingTradeCount)} />
        <MetricTile
          color={invalidRowCount ? 'danger' : 'text'}
          label="Problems"
          value={formatNumber(invalidRowCount)}
        />
      </Row>
    </Card>
  );
}
