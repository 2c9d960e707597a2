import { router } from 'expo-router';
import { useState } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Text } from '@/components/ui/Text';
import { FirstFillsSheet } from '@/features/imports/components/FirstFillsSheet';
import { SkippedRowsSheet } from '@/features/imports/components/SkippedRowsSheet';
import type { SendAnswers } from '@/features/imports/useImportAnswers';
import { DATE_ORDER_LABELS, SKIP_REASON_LABELS } from '@/features/imports/wording';
import { TimezoneSheet } from '@/features/shared/TimezoneSheet';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useGetSettingOptionsQuery, type DateOrder, type ImportDetail } from '@/services/api/generated';
import { formatTimezone } from '@/utils/dates';
import { formatCount, formatNumber } from '@/utils/numbers';

type SheetName = 'currency' | 'dateOrder' | 'firstFills' | 'skippedRows' | 'timezone';
type PreviewSettingsProps = { detail: ImportDetail; isDisabled: boolean; onAnswer: SendAnswers };

/** How the file was read. Each assumption can be changed. */
export function PreviewSettings({ detail, isDisabled, onAnswer }: PreviewSettingsProps) {
  const { answers, assumedDateOrder, firstFills, skippedRows } = detail;
  const currencies = useCachedQuery(useGetSettingOptionsQuery()).data?.currencies ?? [answers.currency];
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const bindSheet = (name: SheetName) => ({
    isVisible: openSheet === name,
    onClose: () => setOpenSheet(null),
  });
  const skippedRowCount = skippedRows.reduce((sum, group) => sum + group.rowCount, 0);
  const multipliers = Object.entries(answers.multipliers).map(
    ([name, value]) => `${name} ${formatNumber(value)}`,
  );
  const dateOrders = new Set<DateOrder>(['dayFirst', 'monthFirst', assumedDateOrder ?? 'dayFirst']);

  function renderSetting(title: string, subtitle: string, onPress: () => void) {
    const trailing = (
      <Text color="accent" variant="control">
        Change
      </Text>
    );
    return (
      <ListRow
        isDisabled={isDisabled}
        onPress={onPress}
        subtitle={subtitle}
        title={title}
        trailing={trailing}
      />
    );
  }

  return (
    <>
      <ListCard>
        {!detail.hasTimeOfDay ? (
          <ListRow subtitle="Rules about trading hours can’t be checked" title="This file has no times" />
        ) : detail.usesTimezone ? (
          renderSetting('Times in this file', formatTimezone(answers.timezone), () =>
            setOpenSheet('timezone'),
          )
        ) : (
          <ListRow subtitle="The file sets its own time zone" title="Times in this file" />
        )}
        {assumedDateOrder &&
          renderSetting('Dates in this file', DATE_ORDER_LABELS[assumedDateOrder], () =>
            setOpenSheet('dateOrder'),
          )}
        {detail.usesCurrency && renderSetting('Currency', answers.currency, () => setOpenSheet('currency'))}
        {multipliers.length > 0 &&
          renderSetting('Point values', multipliers.join(' · '), () => onAnswer({ multipliers: {} }))}
        {detail.mapping &&
          renderSetting(
            'Columns',
            `${detail.mapping.columns.length} of ${detail.mapping.fileColumns.length} used`,
            () => router.push({ params: { id: detail.id }, pathname: '/import/[id]/columns' }),
          )}
        {firstFills.length > 0 && (
          <ListRow
            isDisabled={isDisabled}
            onPress={() => setOpenSheet('firstFills')}
            subtitle={
              answers.closingFillKeys.length > 0
                ? `${formatCount(answers.closingFillKeys.length, 'fill')} marked as closing an earlier position`
                : 'Check them if the file starts mid-position'
            }
            title="Positions left open"
          />
        )}
        {skippedRowCount > 0 && (
          <ListRow
            onPress={() => setOpenSheet('skippedRows')}
            subtitle={skippedRows.map(({ reason }) => SKIP_REASON_LABELS[reason]).join(' · ')}
            title={`${formatCount(skippedRowCount, 'other row')} left out`}
          />
        )}
      </ListCard>
      <TimezoneSheet
        {...bindSheet('timezone')}
        onSelect={(timezone) => onAnswer({ timezone })}
        value={answers.timezone}
      />
      <OptionSheet
        {...bindSheet('dateOrder')}
        onSelect={(dateOrder) => onAnswer({ dateOrder })}
        options={[...dateOrders].map((order) => ({ label: DATE_ORDER_LABELS[order], value: order }))}
        title="Dates in this file"
        value={assumedDateOrder ?? undefined}
      />
      <OptionSheet
        {...bindSheet('currency')}
        onSelect={(currency) => onAnswer({ currency })}
        options={currencies.map((currency) => ({ label: currency, value: currency }))}
        title="Currency of this file"
        value={answers.currency}
      />
      <SkippedRowsSheet {...bindSheet('skippedRows')} groups={skippedRows} />
      {openSheet === 'firstFills' && (
        <FirstFillsSheet
          detail={detail}
          onClose={() => setOpenSheet(null)}
          onSave={(closingFillKeys) => onAnswer({ closingFillKeys })}
        />
      )}
    </>
  );
}
