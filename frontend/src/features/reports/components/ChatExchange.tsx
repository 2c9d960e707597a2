import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { LineChart } from '@/components/charts/LineChart';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { Colors, Spacing } from '@/constants/theme';
import { FailureCard } from '@/features/reports/components/FailureCard';
import { QuestionBubble } from '@/features/reports/components/QuestionBubble';
import { ReportHeadline } from '@/features/reports/components/ReportHeadline';
import { TrendTiles } from '@/features/reports/components/TrendTiles';
import { openReport } from '@/features/reports/useReportSubmission';
import { formatQuoteTime, STAGE_TITLES } from '@/features/reports/wording';
import { useAccount } from '@/hooks/useAccount';
import type { ReportPreview } from '@/services/api/generated';

type ChatExchangeProps = { isLatest: boolean; report: ReportPreview };

/** A question and the reply to it. */
export function ChatExchange({ isLatest, report }: ChatExchangeProps) {
  return (
    <View style={styles.exchange}>
      <QuestionBubble report={report} />
      {report.status === 'done' && <PreviewCard isLatest={isLatest} report={report} />}
      {report.status === 'failed' && (
        <FailureCard key={report.id} onRetried={() => openReport(report.id)} report={report} />
      )}
      {report.status === 'pending' && (
        <ListCard>
          <ListRow
            leading={<ActivityIndicator color={Colors.analysis} />}
            onPress={() => openReport(report.id)}
            subtitle="It will appear here when it’s ready."
            title={STAGE_TITLES[report.stage]}
          />
        </ListCard>
      )}
    </View>
  );
}

function PreviewCard({ isLatest, report }: ChatExchangeProps) {
  const { timezone } = useAccount();
  const { asset, quote } = report;
  const caption =
    asset && quote
      ? `${asset.name} · ${formatQuoteTime(quote, timezone)}${quote.isSimulated ? ' · Simulated' : ''}`
      : 'From the picture alone';
  return (
    <Touchable onPress={() => openReport(report.id)}>
      <Card leadTone={isLatest ? 'analysis' : undefined}>
        <ReportHeadline caption={caption} report={report} />
        <LineChart height={68} summary="Recent prices" tone="analysis" values={report.sparkline} />
        <TrendTiles trends={report.trends} />
        <Text numberOfLines={5}>{report.answer}</Text>
        <Row gap="xs">
          <Text color="analysis" variant="control">
            Open full report
          </Text>
          <Icon color="analysis" name="chevronRight" size={16} />
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  exchange: { gap: Spacing.md, paddingBottom: Spacing.md },
});
