import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipField } from '@/components/ui/ChipField';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { TextButton } from '@/components/ui/TextButton';
import { DateTimeField } from '@/features/shared/DateTimeField';
import { useAccount } from '@/hooks/useAccount';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useListConnectionsQuery, type PerformanceFilter } from '@/services/api/generated';
import { getLocalDate } from '@/utils/dates';

type FilterSheetProps = {
  filter: PerformanceFilter;
  onApply: (filter: PerformanceFilter) => void;
  onClose: () => void;
};

export function FilterSheet({ filter, onApply, onClose }: FilterSheetProps) {
  const { timezone } = useAccount();
  const connections = useCachedQuery(useListConnectionsQuery()).data?.items ?? [];
  const [draft, setDraft] = useState(filter);
  const { connectionId, from, isManual, to } = draft;
  const isReversed = Boolean(from && to && from > to);

  function renderDateField(name: 'from' | 'to', label: string) {
    return (
      <DateTimeField
        label={label}
        mode="date"
        onChange={(date) => {
          // The picker runs in UTC, so its date is the picked one in every time zone.
          const day = getLocalDate(date, 'UTC');
          setDraft({
            ...draft,
            from: from ?? day,
            to: to ?? getLocalDate(Date.now(), timezone),
            [name]: day,
          });
        }}
        style={styles.date}
        timezone="UTC"
        value={draft[name] ? new Date(draft[name]) : null}
      />
    );
  }

  function renderSourceChip(label: string, source: Pick<PerformanceFilter, 'connectionId' | 'isManual'>) {
    return (
      <Chip
        isSelected={source.connectionId === connectionId && source.isManual === isManual}
        key={label}
        label={label}
        onPress={() => setDraft({ ...draft, connectionId: source.connectionId, isManual: source.isManual })}
      />
    );
  }

  return (
    <Sheet
      footer={
        <>
          <Button isDisabled={isReversed} label="Show results" onPress={() => onApply(draft)} />
          <TextButton label="Clear filters" onPress={() => onApply({ range: filter.range })} />
        </>
      }
      isVisible
      onClose={onClose}
      title="Filters"
    >
      <Row>
        {renderDateField('from', 'From')}
        {renderDateField('to', 'To')}
      </Row>
      {isReversed && <Notice message="The first day is after the last." tone="danger" />}
      <ChipField label="Source">
        <Row isWrapping style={styles.sources}>
          {renderSourceChip('All', {})}
          {connections.map(({ id, name }) => renderSourceChip(name, { connectionId: id }))}
          {renderSourceChip('Added by hand', { isManual: true })}
        </Row>
      </ChipField>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  date: { flex: 1 },
  sources: { rowGap: 0 },
});
