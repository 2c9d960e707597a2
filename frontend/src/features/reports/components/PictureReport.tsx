import { LineChart } from '@/components/charts/LineChart';
import { Card } from '@/components/ui/Card';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { MetricTile } from '@/components/ui/MetricTile';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { AnswerCard } from '@/features/reports/components/AnswerCard';
import { getTrendStyle, LEVEL_TITLES } from '@/features/reports/wording';
import type { PictureSummary, ReportDetail } from '@/services/api/generated';
import { formatPrice } from '@/utils/numbers';

type PictureReportProps = { picture: PictureSummary; report: ReportDetail };

export function PictureReport({ picture, report }: PictureReportProps) {
  const { high, last, levels, low, pricePrecision } = picture;
  const trend = getTrendStyle(picture.dir);
  const formatEstimate = (price: number) => `≈ ${formatPrice(price, pricePrecision)}`;
  return (
    <>
      <Notice
        message="Approximate: read from your picture, not from market prices. No credit was used."
        tone="warning"
      />
      <Card leadTone="analysis">
        <LineChart
          height={150}
          summary="The prices traced from your picture"
          tone="analysis"
          values={report.sparkline}
        />
        <Row isWrapping>
          <MetricTile color={trend.tone} label="Trend" value={trend.label} />
          {low !== null && <MetricTile label="Low" value={formatEstimate(low)} />}
          {high !== null && <MetricTile label="High" value={formatEstimate(high)} />}
        </Row>
      </Card>
      <AnswerCard report={report} />
      {last !== null && levels.length > 0 && (
        <ListCard>
          {levels.map((price) => (
            <ListRow
              key={price}
              title={LEVEL_TITLES[price > last ? 'resistance' : 'support']}
              trailing={
                <Text isNumeric variant="strong">
                  {formatEstimate(price)}
                </Text>
              }
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
