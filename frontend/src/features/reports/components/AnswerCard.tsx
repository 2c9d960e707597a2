import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { ReportPreview } from '@/services/api/generated';

type AnswerCardProps = { report: ReportPreview };

export function AnswerCard({ report: { answer, question } }: AnswerCardProps) {
  return (
    <Card>
      <Text color="analysis" numberOfLines={3} variant="control">
        {question || 'In short'}
      </Text>
      <Text selectable variant="bodyLarge">
        {answer}
      </Text>
    </Card>
  );
}
