import { useState } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { GroupTable, type GetGroupFilters } from '@/features/performance/components/GroupTable';
import type { OpenTrades } from '@/features/performance/navigation';
import type { Performance, TradeTag } from '@/services/api/generated';

type TableName = 'byTag' | 'bySetup' | 'bySymbol' | 'byWeekday' | 'byHour';

const TABLES: Record<TableName, { getFilters?: GetGroupFilters; label: string }> = {
  byTag: { getFilters: (key) => (key ? { tag: key as TradeTag } : { isUntagged: true }), label: 'Tag' },
  bySetup: { getFilters: (key) => (key ? { setupPlanId: key } : { hasNoSetup: true }), label: 'Setup' },
  bySymbol: { getFilters: (key) => (key ? { symbol: key } : undefined), label: 'Symbol' },
  byWeekday: { label: 'Weekday' },
  byHour: { label: 'Hour' },
};

type BreakdownProps = { onOpenTrades?: OpenTrades; performance: Performance };

export function Breakdown({ onOpenTrades, performance }: BreakdownProps) {
  const [tableName, setTableName] = useState<TableName>('byTag');
  const { getFilters, label } = TABLES[tableName];

  return (
    <>
      <SectionHeader title={`Results by ${label.toLowerCase()}`} />
      <ChipRow>
        {(Object.keys(TABLES) as TableName[]).map((name) => (
          <Chip
            isSelected={name === tableName}
            key={name}
            label={TABLES[name].label}
            onPress={() => setTableName(name)}
          />
        ))}
      </ChipRow>
      <GroupTable
        currency={performance.currency}
        getFilters={getFilters}
        groups={performance[tableName]}
        onOpenTrades={onOpenTrades}
      />
    </>
  );
}
