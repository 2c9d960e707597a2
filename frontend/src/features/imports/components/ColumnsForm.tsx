import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SelectField } from '@/components/ui/SelectField';
import { QuestionScreen } from '@/features/imports/components/QuestionScreen';
import { useImportAnswers } from '@/features/imports/useImportAnswers';
import { COLUMN_ROLE_LABELS } from '@/features/imports/wording';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { ColumnRole, FileMapping, ImportDetail } from '@/services/api/generated';

const REQUIRED_ROLES: ColumnRole[] = ['symbol', 'date', 'quantity', 'price'];
const OPTIONAL_SECTIONS: Record<string, ColumnRole[]> = {
  'If each row is a whole trade': ['exitPrice', 'exitDate', 'exitTime', 'pnl', 'stop', 'target'],
  'If the file has them': ['time', 'commission', 'fees', 'swap', 'currency', 'multiplier', 'account', 'id'],
};

type ColumnsFormProps = { detail: ImportDetail; mapping: FileMapping; onSaved?: () => void };

export function ColumnsForm({ detail, mapping, onSaved }: ColumnsFormProps) {
  const isOffline = useIsOffline();
  const { error, isSending, sendAnswers } = useImportAnswers(detail);
  const [columns, setColumns] = useState(mapping.columns);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const findIndex = (role: ColumnRole) => columns.find((column) => column.role === role)?.index;
  const options = mapping.fileColumns.map(({ example, name }, index) => ({
    description: example,
    label: name || `Column ${index + 1}`,
    value: index,
  }));

  /** A column has one role, so choosing it takes it from any other. */
  function assignColumn(role: ColumnRole, index: number | null) {
    const others = columns.filter((column) => column.role !== role && column.index !== index);
    setColumns(index === null ? others : [...others, { index, role }]);
  }

  async function submitForm() {
    setIsSubmitted(true);
    if (REQUIRED_ROLES.some((role) => findIndex(role) === undefined)) return;
    if (await sendAnswers({ columns })) onSaved?.();
  }

  function renderField(role: ColumnRole, emptyHint?: string) {
    const index = findIndex(role);
    const isRequired = REQUIRED_ROLES.includes(role);
    const example = index === undefined ? undefined : mapping.fileColumns[index]?.example;
    return (
      <SelectField<number | null>
        error={isSubmitted && isRequired && index === undefined ? 'Choose a column.' : undefined}
        hint={example ? `For example: ${example}` : emptyHint}
        key={role}
        label={COLUMN_ROLE_LABELS[role]}
        onChange={(value) => assignColumn(role, value)}
        options={isRequired ? options : [{ label: 'Not in this file', value: null }, ...options]}
        placeholder="Choose a column"
        value={index ?? (isRequired ? undefined : null)}
      />
    );
  }

  return (
    <QuestionScreen
      error={error}
      explanation="Match the columns of your file once, then check the trades before anything is saved."
      fileName={detail.fileName}
      footer={
        <Button isDisabled={isOffline} isLoading={isSending} label="Preview trades" onPress={submitForm} />
      }
      question="Which column is which?"
      title="Match columns"
    >
      {REQUIRED_ROLES.map((role) => renderField(role))}
      {renderField('side', 'Without it, a negative quantity is a sell.')}
      {Object.entries(OPTIONAL_SECTIONS).flatMap(([title, roles]) => [
        <SectionHeader key={title} title={title} />,
        ...roles.map((role) => renderField(role)),
      ])}
    </QuestionScreen>
  );
}
