import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Spacing } from '@/constants/theme';

const EXAMPLES = [
  { icon: 'target', question: 'Where is support on NVDA?' },
  { icon: 'trendUp', question: 'Is EUR/USD trending up?' },
  { icon: 'calendar', question: 'How has bitcoin done this year?' },
] as const;

type IntroductionProps = { onChooseQuestion: (question: string) => void };

/** The chat before its first question. */
export function Introduction({ onChooseQuestion }: IntroductionProps) {
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    >
      <EmptyState
        icon="analyse"
        message="Ask a question, pick a ticker or send a screenshot. You get trend, levels, volatility, news and earnings."
        title="Ask about any chart"
        tone="analysis"
      />
      <ListCard>
        {EXAMPLES.map(({ icon, question }) => (
          <ListRow
            key={question}
            leading={<IconCircle name={icon} size={32} tone="analysis" />}
            onPress={() => onChooseQuestion(question)}
            title={question}
          />
        ))}
      </ListCard>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: Spacing.sm },
});
