import { tz } from '@date-fns/tz';
import { parseISO } from 'date-fns';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ChipField } from '@/components/ui/ChipField';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { TextButton } from '@/components/ui/TextButton';
import { TagChips } from '@/features/journal/components/TagChips';
import type { JournalFilters } from '@/features/journal/journalApi';
import { DateTimeField } from '@/features/shared/DateTimeField';
import { useAccount } from '@/hooks/useAccount';
import { useGetRuleCatalogQuery, useListConnectionsQuery, useListPlansQuery } from '@/services/api/generated';
import { getLocalDate } from '@/utils/dates';

const ANY = { label: 'Any', value: null };
// The option for trades without a connection, or without a setup.
const NONE = 'none';
const SIDE_OPTIONS = [
  { label: 'Both sides', value: 'both' },
  { label: 'Long', value: 'long' },
  { label: 'Short', value: 'short' },
] as const;

type FilterSheetProps = {
  filters: JournalFilters;
  onApply: (filters: JournalFilters) => void;
  onClose: () => void;
};

export function FilterSheet({ filters, onApply, onClose }: FilterSheetProps) {
  const { timezone } = useAccount();
  const connections = useListConnectionsQuery().data?.items ?? [];
  const plans = useListPlansQuery().data?.items ?? [];
  const rules = useGetRuleCatalogQuery().data?.rules ?? [];
  const [draft, setDraft] = useState(filters);
  const changeDraft = (changes: JournalFilters) => setDraft({ ...draft, ...changes });
  const isRangeReversed = !!draft.from && !!draft.to && draft.to < draft.from;

  function renderDateField(name: 'from' | 'to', label: string) {
    const day = draft[name];
    return (
      <DateTimeField
        error={name === 'to' && isRangeReversed ? 'This is before the first day.' : undefined}
        label={label}
        mode="date"
        onChange={(date) => changeDraft({ [name]: getLocalDate(date, timezone) })}
        style={styles.date}
        timezone={timezone}
        value={day ? new Date(parseISO(day, { in: tz(timezone) }).getTime()) : null}
      />
    );
  }

  return (
    <Sheet
      footer={
        <>
          <Button isDisabled={isRangeReversed} label="Show trades" onPress={() => onApply(draft)} />
          <TextButton label="Clear filters" onPress={() => onApply({})} />
        </>
      }
      isVisible
      onClose={onClose}
      title="Filters"
    >
      <SegmentedControl
        label="Side"
        onChange={(side) => changeDraft({ side: side === 'both' ? null : side })}
        options={SIDE_OPTIONS}
        value={draft.side ?? 'both'}
      />
      <ChipField label="Tag">
        <TagChips onChange={(tag) => changeDraft({ tag })} value={draft.tag ?? null} />
      </ChipField>
      <SelectField<string | null>
        label="Setup"
        onChange={(id) =>
          changeDraft({ hasNoSetup: id === NONE || undefined, setupPlanId: id === NONE ? null : id })
        }
        options={[
          ANY,
          ...plans.map(({ id, name }) => ({ label: name, value: id })),
          { label: 'No setup', value: NONE },
        ]}
        value={draft.hasNoSetup ? NONE : (draft.setupPlanId ?? null)}
      />
      <SelectField<string | null>
        label="Broken rule"
        onChange={(brokenRuleKey) => changeDraft({ brokenRuleKey })}
        options={[
          ANY,
          { label: 'Entry conditions', value: 'entryCondition' },
          ...rules.map(({ key, title }) => ({ label: title, value: key })),
        ]}
        value={draft.brokenRuleKey ?? null}
      />
      <SelectField<string | null>
        label="Source"
        onChange={(id) =>
          changeDraft({ connectionId: id === NONE ? null : id, isManual: id === NONE || undefined })
        }
        options={[
          ANY,
          ...connections.map(({ id, name }) => ({ label: name, value: id })),
          { label: 'Added by hand', value: NONE },
        ]}
        value={draft.isManual ? NONE : (draft.connectionId ?? null)}
      />
      <Row gap="md" style={styles.dates}>
        {renderDateField('from', 'From')}
        {renderDateField('to', 'To')}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  date: { flex: 1 },
  dates: { alignItems: 'flex-start' },
});
