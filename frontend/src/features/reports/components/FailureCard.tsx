import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import { Spacing } from '@/constants/theme';
import { AssetPickerSheet } from '@/features/market/components/AssetPickerSheet';
import { DeleteReportButton } from '@/features/reports/components/DeleteReportButton';
import { useReportSubmission } from '@/features/reports/useReportSubmission';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { useIsOffline } from '@/hooks/useIsOffline';
import {
  useRetryReportMutation,
  type ReportFailure,
  type ReportPreview,
  type ReportRetry,
} from '@/services/api/generated';

const FAILURE_TEXTS: Record<ReportFailure, { icon: IconName; message: string; title: string }> = {
  analysisError: {
    icon: 'warning',
    message: 'Something went wrong on our side.',
    title: 'The report failed',
  },
  noMarketData: { icon: 'candles', message: 'Evenkeel has no price history for it yet.', title: 'No prices' },
  notAChart: {
    icon: 'photo',
    message: 'Send a screenshot or a photo with candles, bars or a price line.',
    title: 'That doesn’t look like a chart',
  },
  unknownAsset: {
    icon: 'search',
    message: 'We couldn’t tell which asset you mean. Choose one to get its facts; Evenkeel gives no advice.',
    title: 'Which asset?',
  },
  unrecognizedChart: {
    icon: 'search',
    message: 'Choose its ticker, or get an approximate report from the picture alone.',
    title: 'Which asset is this chart?',
  },
};

type FailureCardProps = { onDeleted?: () => void; onRetried?: () => void; report: ReportPreview };

/** Says why there is no report, and offers the ways to get one. */
export function FailureCard({ onDeleted, onRetried, report }: FailureCardProps) {
  const isOffline = useIsOffline();
  const [retryReport] = useRetryReportMutation();
  const { error, isSubmitting, submit } = useReportSubmission();
  const [isChoosingTicker, setIsChoosingTicker] = useState(false);
  const failure = report.failure ?? 'analysisError';
  const { icon, message, title } = FAILURE_TEXTS[failure];
  const isDisabled = isOffline || isSubmitting;

  async function retry(reportRetry: ReportRetry) {
    if (await submit(() => retryReport({ reportId: report.id, reportRetry }))) onRetried?.();
  }

  function renderAction(label: string, actionIcon: IconName | undefined, reportRetry: ReportRetry) {
    return (
      <Chip
        icon={actionIcon}
        isDisabled={isDisabled}
        isSelected
        key={label}
        label={label}
        onPress={() => void retry(reportRetry)}
        tone="analysis"
      />
    );
  }

  return (
    <Card>
      <Row gap="md" style={styles.header}>
        <IconCircle name={icon} tone="warning" />
        <Text role="heading" style={styles.title} variant="strong">
          {failure === 'noMarketData' && report.symbol ? `${title} for ${report.symbol}` : title}
        </Text>
        <DeleteReportButton onDeleted={onDeleted} reportId={report.id} variant="icon" />
      </Row>
      <Text color="muted">{message} This didn’t use up a report.</Text>
      {failure !== 'notAChart' && (
        <Row isWrapping style={styles.actions}>
          {report.suggestions.map(({ displaySymbol, name, symbol }) =>
            renderAction(`${displaySymbol} · ${name}`, undefined, { symbol }),
          )}
          {failure === 'unrecognizedChart' &&
            renderAction('Use the picture alone', 'photo', { isPictureOnly: true })}
          {failure === 'analysisError' ? (
            renderAction('Try again', 'refresh', {})
          ) : (
            <Chip
              icon="search"
              isDisabled={isDisabled}
              label="Choose a ticker"
              onPress={() => setIsChoosingTicker(true)}
            />
          )}
        </Row>
      )}
      <ErrorNotice error={error} />
      <AssetPickerSheet
        isVisible={isChoosingTicker}
        onClose={() => setIsChoosingTicker(false)}
        onSelect={({ symbol }) => void retry({ symbol })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // A chip's touch target already spaces the rows.
  actions: { columnGap: 6, marginVertical: -6, rowGap: 0 },
  header: { marginRight: -Spacing.sm, marginVertical: -Spacing.xs },
  title: { flex: 1 },
});
