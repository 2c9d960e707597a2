import { ColumnsForm } from '@/features/imports/components/ColumnsForm';
import { ImportLoader } from '@/features/imports/components/ImportLoader';
import { ImportPreview } from '@/features/imports/components/ImportPreview';
import { ImportProgress } from '@/features/imports/components/ImportProgress';
import { ImportResult } from '@/features/imports/components/ImportResult';
import { MultipliersForm } from '@/features/imports/components/MultipliersForm';
import { SpellingQuestion } from '@/features/imports/components/SpellingQuestion';
import type { ImportDetail } from '@/services/api/generated';

export function ImportDetailScreen() {
  return <ImportLoader>{renderStep}</ImportLoader>;
}

function renderStep(detail: ImportDetail) {
  const { mapping, question, status } = detail;
  if (status === 'pending') return <ImportProgress detail={detail} />;
  if (status === 'done') return <ImportResult detail={detail} />;
  switch (question?.kind) {
    case 'dateOrder':
    case 'decimalMark':
      return <SpellingQuestion detail={detail} key={question.kind} question={question} />;
    case 'multipliers':
      return (
        <MultipliersForm contracts={question.contracts} detail={detail} key={question.contracts.join()} />
      );
    case 'columns':
      return mapping && <ColumnsForm detail={detail} mapping={mapping} />;
    case undefined:
      return <ImportPreview detail={detail} />;
  }
}
