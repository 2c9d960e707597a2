import { LineChart } from '@/components/charts/LineChart';
import { Card } from '@/components/ui/Card';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { MetricGrid } from '@/components/ui/MetricGrid';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { LEVEL_TITLES } from '@/features/market/labels';
import { AnswerCard } from '@/features/reports/components/AnswerCard';
import { getTrendStyle } from '@/features/reports/wording';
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
        message="Approximate: read from your picture, not from market prices. It didn’t use up a report."
        tone="warning"
      />
      <Card leadTone="analysis">
        <LineChart
          height={150}
          summary="The prices traced from your picture"
          tone="analysis"
          values={report.sparkline}
        />
        <MetricGrid
          metrics={[
            { color: trend.tone, label: 'Trend', value: trend.label },
            low !== null && { label: 'Low', value: formatEstimate(low) },
            high !== null && { label: 'High', value: formatEstimate(high) },
          ]}
        />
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
