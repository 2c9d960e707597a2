import { format, parseISO } from 'date-fns';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { QuestionScreen } from '@/features/imports/components/QuestionScreen';
import { useImportAnswers } from '@/features/imports/useImportAnswers';
import { DATE_ORDER_LABELS } from '@/features/imports/wording';
import { useIsOffline } from '@/hooks/useIsOffline';
import type {
  DateOrderQuestion,
  DecimalMarkQuestion,
  ImportAnswers,
  ImportDetail,
} from '@/services/api/generated';

type Question = DateOrderQuestion | DecimalMarkQuestion;
type Choice = { answers: Partial<ImportAnswers>; description: string; label: string };
type SpellingQuestionProps = { detail: ImportDetail; question: Question };

/** Asks how to read a date such as 03/04/2026, or a number such as 1,234. */
export function SpellingQuestion({ detail, question }: SpellingQuestionProps) {
  const isOffline = useIsOffline();
  const { error, isSending, sendAnswers } = useImportAnswers(detail);
  const [selected, setSelected] = useState<Choice>();
  const noun = question.kind === 'dateOrder' ? 'date' : 'number';
  return (
    <QuestionScreen
      error={error}
      explanation={`Nothing else in the file settles it. Your answer applies to every ${noun} in it.`}
      fileName={detail.fileName}
      footer={
        <Button
          isDisabled={!selected || isOffline}
          isLoading={isSending}
          label="Continue"
          onPress={() => selected && sendAnswers(selected.answers)}
        />
      }
      question={`Which ${noun} is ${question.example}?`}
    >
      <ListCard>
        {listChoices(question).map((choice) => {
          const isSelected = choice.label === selected?.label;
          return (
            <ListRow
              key={choice.label}
              onPress={() => setSelected(choice)}
              subtitle={choice.description}
              title={choice.label}
              titleColor={isSelected ? 'accent' : 'text'}
              trailing={
                <Icon color={isSelected ? 'accent' : 'muted'} name={isSelected ? 'checkCircle' : 'circle'} />
              }
            />
          );
        })}
      </ListCard>
    </QuestionScreen>
  );
}

function listChoices(question: Question): Choice[] {
  if (question.kind === 'dateOrder') {
    return question.readings.map(({ date, order }) => ({
      answers: { dateOrder: order },
      description: DATE_ORDER_LABELS[order],
      label: format(parseISO(date), 'd MMMM yyyy'),
    }));
  }
  const [, whole = '', mark, fraction = ''] = /(\d+)([.,])(\d+)/.exec(question.example) ?? [];
  const [written, other] = mark === ',' ? (['comma', 'point'] as const) : (['point', 'comma'] as const);
  return [
    {
      answers: { decimalMark: written },
      description: `The ${written} separates decimals`,
      label: `Between ${whole} and ${Number(whole) + 1}`,
    },
    {
      answers: { decimalMark: other },
      description: `The ${written} separates thousands`,
      label: whole + fraction,
    },
  ];
}
