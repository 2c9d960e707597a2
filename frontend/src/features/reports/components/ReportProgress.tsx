import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SkeletonCard } from '@/components/ui/SkeletonCard';
import { Text } from '@/components/ui/Text';
import { Colors } from '@/constants/theme';
import { QuestionBubble } from '@/features/reports/components/QuestionBubble';
import { STAGE_TITLES } from '@/features/reports/wording';
import type { ReportPreview, ReportStage } from '@/services/api/generated';

const STAGES: ReportStage[] = ['queued', 'readingImage', 'measuring', 'writing'];

type ReportProgressProps = { report: ReportPreview };

/** The stage that the server reports, among those before and after it. */
export function ReportProgress({ report }: ReportProgressProps) {
  const stages = STAGES.filter((stage) => stage !== 'readingImage' || report.hasImage);
  const currentIndex = stages.indexOf(report.stage);

  function renderMark(index: number) {
    if (index === currentIndex) return <ActivityIndicator aria-label="In progress" color={Colors.analysis} />;
    return index < currentIndex ? (
      <Icon color="analysis" name="checkCircle" />
    ) : (
      <Icon color="muted" name="circle" />
    );
  }

  return (
    <>
      <QuestionBubble report={report} />
      <ListCard leadTone="analysis">
        {stages.map((stage, index) => (
          <ListRow
            key={stage}
            leading={<View style={styles.mark}>{renderMark(index)}</View>}
            title={STAGE_TITLES[stage]}
            titleColor={index > currentIndex ? 'muted' : 'text'}
          />
        ))}
      </ListCard>
      <Text align="center" color="muted" variant="caption">
        You can leave this screen. The report will be in your chat.
      </Text>
      <SkeletonCard height={200} />
    </>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', width: 24 },
});
