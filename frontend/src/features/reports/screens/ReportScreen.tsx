import { useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import type { View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonCard } from '@/components/ui/SkeletonCard';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { DeleteReportButton } from '@/features/reports/components/DeleteReportButton';
import { FailureCard } from '@/features/reports/components/FailureCard';
import { MarketReport } from '@/features/reports/components/MarketReport';
import { PictureReport } from '@/features/reports/components/PictureReport';
import { QuestionBubble } from '@/features/reports/components/QuestionBubble';
import { ReportImage } from '@/features/reports/components/ReportImage';
import { ReportProgress } from '@/features/reports/components/ReportProgress';
import { ShareCard } from '@/features/reports/components/ShareCard';
import { useReport } from '@/features/reports/useReport';
import { formatQuoteTime, getReportTitle } from '@/features/reports/wording';
import { QueryView } from '@/features/shared/QueryView';
import { RiskDisclaimer } from '@/features/shared/RiskDisclaimer';
import { ShareImageButton } from '@/features/shared/ShareImageButton';
import { useAccount } from '@/hooks/useAccount';
import type { ReportDetail } from '@/services/api/generated';
import { goBack } from '@/utils/navigation';

export function ReportScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { timezone } = useAccount();
  const query = useReport(id);
  const shareCard = useRef<View>(null);
  const report = query.data?.status === 'done' ? query.data : undefined;
  const title = query.data ? getReportTitle(query.data) : 'Report';

  return (
    <>
      {report && <ShareCard ref={shareCard} report={report} />}
      <Screen
        actions={report && <ShareImageButton target={shareCard} title={title} />}
        subtitle={
          report?.asset && report.quote
            ? `${report.asset.name} · as of ${formatQuoteTime(report.quote, timezone)}`
            : undefined
        }
        title={title}
      >
        <QueryView
          query={query}
          skeleton={
            <>
              <SkeletonCard height={340} />
              <SkeletonRows />
            </>
          }
        >
          {(data) => <ReportBody report={data} />}
        </QueryView>
      </Screen>
    </>
  );
}

function ReportBody({ report }: { report: ReportDetail }) {
  const { asset, picture, quote, status } = report;
  if (status === 'pending') return <ReportProgress report={report} />;
  if (status === 'failed') {
    return (
      <>
        <QuestionBubble report={report} />
        <FailureCard onDeleted={goBack} report={report} />
      </>
    );
  }
  return (
    <>
      {asset && quote && <MarketReport asset={asset} key={asset.symbol} quote={quote} report={report} />}
      {picture && <PictureReport picture={picture} report={report} />}
      {report.hasImage && (
        <>
          <SectionHeader title="Your chart" />
          <ReportImage contentFit="contain" height={320} reportId={report.id} />
        </>
      )}
      <RiskDisclaimer />
      <DeleteReportButton onDeleted={goBack} reportId={report.id} variant="text" />
    </>
  );
}
