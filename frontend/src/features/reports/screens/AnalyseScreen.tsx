import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Badge } from '@/components/ui/Badge';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonCard } from '@/components/ui/SkeletonCard';
import { Touchable } from '@/components/ui/Touchable';
import { Spacing, TOUCH_TARGET } from '@/constants/theme';
import { ChatHistory } from '@/features/reports/components/ChatHistory';
import { Composer } from '@/features/reports/components/Composer';
import { Introduction } from '@/features/reports/components/Introduction';
import { useRefreshAfterPending } from '@/features/reports/useReport';
import { useReportHistory } from '@/features/reports/useReportHistory';
import { QueryView } from '@/features/shared/QueryView';
import { useAccount } from '@/hooks/useAccount';
import { openPaywall } from '@/utils/navigation';
import { formatCount } from '@/utils/numbers';

export function AnalyseScreen() {
  const { reportCredits } = useAccount();
  const history = useReportHistory();
  const [question, setQuestion] = useState('');
  const reports = history.data ?? [];
  useRefreshAfterPending(reports.some(({ status }) => status === 'pending'));

  return (
    <Screen
      actions={
        <Touchable
          aria-label={`${formatCount(reportCredits, 'report')} left`}
          onPress={() => openPaywall('reports')}
          style={styles.credits}
        >
          <Badge label={`${reportCredits} left`} tone={reportCredits > 0 ? 'analysis' : 'warning'} />
        </Touchable>
      }
      isScrollable={false}
      isTab
      subtitle="Facts about any chart. Never signals."
      title="Analyse"
    >
      <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.fill}>
        <View style={styles.history}>
          <QueryView
            query={history}
            skeleton={
              <>
                <View style={styles.bubbleSkeleton}>
                  <Skeleton height={56} />
                </View>
                <SkeletonCard height={280} />
              </>
            }
          >
            {(items) =>
              items.length === 0 ? (
                <Introduction onChooseQuestion={setQuestion} />
              ) : (
                <ChatHistory onReachOldest={history.loadOlderReports} reports={items} />
              )
            }
          </QueryView>
        </View>
        <Composer
          canFollowUp={Boolean(reports.find(({ status }) => status === 'done')?.asset)}
          onChangeQuestion={setQuestion}
          question={question}
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bubbleSkeleton: { alignSelf: 'flex-end', width: '70%' },
  credits: { justifyContent: 'center', minHeight: TOUCH_TARGET },
  fill: { flex: 1 },
  history: { flex: 1, gap: Spacing.sm, overflow: 'hidden' },
});
