import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { ImportErrorNotice } from '@/features/imports/components/ImportErrorNotice';

type QuestionScreenProps = {
  children: ReactNode;
  error: unknown;
  explanation: string;
  fileName: string;
  footer?: ReactNode;
  question: string;
  title?: string;
};

/** The frame of something that the file leaves open and the user must answer. */
export function QuestionScreen({
  children,
  error,
  explanation,
  fileName,
  footer,
  question,
  title = 'One question first',
}: QuestionScreenProps) {
  return (
    <Screen
      footer={
        <>
          <ImportErrorNotice error={error} />
          {footer}
        </>
      }
      subtitle={fileName}
      title={title}
    >
      <Card leadTone="warning">
        <Text role="heading" variant="heading">
          {question}
        </Text>
        <Text color="muted">{explanation}</Text>
      </Card>
      {children}
    </Screen>
  );
}
