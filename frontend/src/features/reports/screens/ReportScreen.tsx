import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toasts';
import { DeleteReportButton } from '@/features/reports/components/DeleteReportButton';
import { FailureCard } from '@/features/reports/components/FailureCard';
import { MarketReport } from '@/features/reports/components/MarketReport';
import { PictureReport } from '@/features/reports/components/PictureReport';
import { QuestionBubble } from '@/features/reports/components/QuestionBubble';
import { ReportImage } from '@/features/reports/components/ReportImage';
import { ReportProgress } from '@/features/reports/components/ReportProgress';
import { ShareCard } from '@/features/reports/components/ShareCard';
import { useReport } from '@/features/reports/useReport';
import { DISCLAIMER, formatQuoteTime, getReportTitle } from '@/features/reports/wording';
import { QueryView } from '@/features/shared/QueryView';
import { useAccount } from '@/hooks/useAccount';
import type { ReportDetail } from '@/services/api/generated';
import { useServices } from '@/services/services';
import { goBack } from '@/utils/navigation';

export function ReportScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { timezone } = useAccount();
  const { sharing } = useServices();
  const query = useReport(id);
  const shareCard = useRef<View>(null);
  const [isSharing, setIsSharing] = useState(false);
  const report = query.data?.status === 'done' ? query.data : undefined;
  const title = query.data ? getReportTitle(query.data) : 'Report';

  async function shareReport() {
    setIsSharing(true);
    await captureRef(shareCard, { format: 'png' })
      .then((uri) => sharing.shareImage(uri, title))
      .catch(() => showToast({ message: 'Try again.', title: 'Couldn’t share the report', tone: 'danger' }));
    setIsSharing(false);
  }

  return (
    <>
      {report && <ShareCard ref={shareCard} report={report} />}
      <Screen
        actions={
          report && (
            <IconButton
              color="accent"
              icon="share"
              isDisabled={isSharing}
              label="Share"
              onPress={() => void shareReport()}
            />
          )
        }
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
              <Skeleton height={340} />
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
      <Text align="center" color="muted" variant="caption">
        {DISCLAIMER}
      </Text>
      <DeleteReportButton onDeleted={goBack} reportId={report.id} variant="text" />
    </>
  );
}
