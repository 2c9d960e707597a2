import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Colors, Radii, Spacing } from '@/constants/theme';
import { ReportImage } from '@/features/reports/components/ReportImage';
import type { ReportPreview } from '@/services/api/generated';

type QuestionBubbleProps = { report: ReportPreview };

export function QuestionBubble({ report: { hasImage, id, question, requestedSymbol } }: QuestionBubbleProps) {
  return (
    <View style={styles.bubble}>
      {hasImage && <ReportImage contentFit="cover" height={160} reportId={id} />}
      {question || requestedSymbol ? (
        <Text numberOfLines={8} style={styles.text} variant="bodyLarge">
          {requestedSymbol ? (
            <Text color="accent" variant="strong">
              {requestedSymbol}{' '}
            </Text>
          ) : null}
          {question}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    backgroundColor: Colors.elevated,
    borderBottomRightRadius: Spacing.xs,
    borderRadius: Radii.card + Spacing.xs,
    maxWidth: '82%',
    padding: 6,
  },
  text: { paddingHorizontal: Spacing.sm, paddingVertical: Spacing.xs },
});
