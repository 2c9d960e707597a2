import { Image } from 'expo-image';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useIsVeryNarrow } from '@/components/ui/textMetrics';
import { Colors, Radii, Spacing, TOUCH_TARGET } from '@/constants/theme';
import { AssetPickerSheet } from '@/features/market/components/AssetPickerSheet';
import { reportsApi } from '@/features/reports/reportsApi';
import { useImageAttachment } from '@/features/reports/useImageAttachment';
import { openReport, useReportSubmission } from '@/features/reports/useReportSubmission';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { useIsOffline } from '@/hooks/useIsOffline';

const MAX_QUESTION_LENGTH = 2000;
const STARTER_QUESTIONS = [
  'How volatile is gold?',
  'SPY trend',
  'Bitcoin RSI on the hourly',
  'AAPL earnings',
];
const TICKER_QUESTIONS = ['Key levels', 'Trend on the hourly', 'How volatile is it?', 'Change this month'];
const FOLLOW_UP_QUESTIONS = ['And on the hourly?', 'What about the RSI?', 'Any news?'];

type ComposerProps = {
  /** Whether a finished report exists for a follow-up to continue. */
  canFollowUp: boolean;
  onChangeQuestion: (question: string) => void;
  question: string;
};

/** The ticker field is the route's `symbol` parameter, so a link can fill it in. */
export function Composer({ canFollowUp, onChangeQuestion, question }: ComposerProps) {
  const isVeryNarrow = useIsVeryNarrow();
  const { symbol } = useLocalSearchParams<{ symbol?: string }>();
  const isOffline = useIsOffline();
  const { clearImage, image, notice, pickImage } = useImageAttachment();
  const [createReport] = reportsApi.useCreateReportMutation();
  const { error, isSubmitting, submit } = useReportSubmission();
  const [isChoosingTicker, setIsChoosingTicker] = useState(false);
  const [isChoosingSource, setIsChoosingSource] = useState(false);

  async function sendReport() {
    Keyboard.dismiss();
    const report = await submit(() => createReport({ image, question, symbol }));
    if (!report) return;
    onChangeQuestion('');
    clearImage();
    router.setParams({ symbol: undefined });
    openReport(report.id);
  }

  function chooseSource(source: 'camera' | 'library') {
    setIsChoosingSource(false);
    void pickImage(source);
  }

  const generalQuestions = [...(canFollowUp ? FOLLOW_UP_QUESTIONS : []), ...STARTER_QUESTIONS];
  const suggestedQuestions = symbol || image ? TICKER_QUESTIONS : generalQuestions;
  const isEmpty = !question.trim() && !symbol && !image;

  return (
    <View style={styles.composer}>
      <ErrorNotice error={error} />
      {notice && <Notice {...notice} tone="warning" />}
      {image && (
        <Row gap="md" style={styles.attachment}>
          <Image accessibilityLabel="Chart to send" source={{ uri: image.uri }} style={styles.thumbnail} />
          <View style={styles.fill}>
            <Text variant="strong">Chart added</Text>
            <Text color="muted" variant="caption">
              Private to your account
            </Text>
          </View>
          <IconButton color="muted" icon="close" label="Remove chart" onPress={clearImage} variant="plain" />
        </Row>
      )}
      {isChoosingSource ? (
        // Chips, not a sheet: iOS cannot open the picker while a sheet closes.
        <ChipRow key="sources">
          <Chip icon="camera" isSelected label="Take a photo" onPress={() => chooseSource('camera')} />
          <Chip icon="photo" isSelected label="Choose a screenshot" onPress={() => chooseSource('library')} />
        </ChipRow>
      ) : (
        <ChipRow key="questions">
          {symbol ? (
            <Chip
              icon="close"
              isSelected
              label={symbol}
              onPress={() => router.setParams({ symbol: undefined })}
            />
          ) : (
            <Chip icon="add" label="Ticker" onPress={() => setIsChoosingTicker(true)} />
          )}
          {!question &&
            suggestedQuestions.map((text) => (
              <Chip
                isSelected
                key={text}
                label={text}
                onPress={() => onChangeQuestion(text)}
                tone="analysis"
              />
            ))}
        </ChipRow>
      )}
      <Row style={styles.inputRow}>
        <IconButton
          icon={isChoosingSource ? 'close' : 'camera'}
          label={isChoosingSource ? 'Cancel adding a chart' : 'Add a chart'}
          onPress={() => setIsChoosingSource(!isChoosingSource)}
        />
        <TextField
          isLabelHidden
          label="Your question"
          maxLength={MAX_QUESTION_LENGTH}
          multiline
          numberOfLines={question ? undefined : 1}
          onChangeText={onChangeQuestion}
          placeholder={isVeryNarrow ? 'Ask…' : symbol ? 'Ask, or just send' : 'Ask about a chart…'}
          style={styles.fill}
          value={question}
        />
        {isSubmitting ? (
          <ActivityIndicator aria-label="Sending" color={Colors.analysis} style={styles.spinner} />
        ) : (
          <IconButton
            color="analysis"
            icon="arrowUp"
            isDisabled={isEmpty || isOffline}
            label="Send"
            onPress={() => void sendReport()}
            variant="filled"
          />
        )}
      </Row>
      <AssetPickerSheet
        isVisible={isChoosingTicker}
        onClose={() => setIsChoosingTicker(false)}
        onSelect={(asset) => router.setParams({ symbol: asset.symbol })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  attachment: { backgroundColor: Colors.tile, borderRadius: Radii.card, padding: Spacing.sm },
  composer: { gap: Spacing.xs, paddingBottom: Spacing.md, paddingTop: Spacing.xs },
  fill: { flex: 1 },
  inputRow: { alignItems: 'flex-end' },
  spinner: { height: TOUCH_TARGET, width: TOUCH_TARGET },
  thumbnail: { borderRadius: Radii.tile, height: 56, width: 56 },
});
