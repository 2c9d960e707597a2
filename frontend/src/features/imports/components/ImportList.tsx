import { useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { TextButton } from '@/components/ui/TextButton';
import { showToast } from '@/components/ui/Toasts';
import { importApi } from '@/features/imports/importApi';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { QueryView } from '@/features/shared/QueryView';
import { useAccount } from '@/hooks/useAccount';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useListImportsQuery, type ImportSummary } from '@/services/api/generated';
import { formatDateTime } from '@/utils/dates';
import { formatCount } from '@/utils/numbers';

type ImportListProps = { connectionId: string };

/** The files of a connection, each with undo. It shows nothing if there are none. */
export function ImportList({ connectionId }: ImportListProps) {
  const { timezone } = useAccount();
  const isOffline = useIsOffline();
  const imports = useCachedQuery(useListImportsQuery({ connectionId }));
  const [removeImport, { error, isLoading, reset }] = importApi.useRemoveImportMutation();
  const [selected, setSelected] = useState<ImportSummary | null>(null);

  function closeSheet() {
    setSelected(null);
    reset();
  }

  async function undoImport() {
    if (!selected || (await removeImport(selected.id)).error) return;
    closeSheet();
    showToast({ icon: 'undo', message: selected.fileName, title: 'Import undone' });
  }

  if (imports.data?.items.length === 0) return null;
  return (
    <>
      <SectionHeader title="Imported files" />
      <QueryView isCompact query={imports} skeleton={<SkeletonRows rowCount={1} />}>
        {({ items }) => (
          <ListCard>
            {items.map((item) => (
              <ListRow
                key={item.id}
                leading={<IconCircle name="file" tone="muted" />}
                subtitle={`${formatCount(item.addedTradeCount, 'trade')} · ${formatDateTime(item.createdAt, timezone)}`}
                title={item.fileName}
                trailing={
                  <TextButton isDisabled={isOffline} label="Undo" onPress={() => setSelected(item)} />
                }
              />
            ))}
          </ListCard>
        )}
      </QueryView>
      <ConfirmSheet
        confirmLabel="Undo import"
        isLoading={isLoading}
        isVisible={selected !== null}
        message={`Trades that came only from ${selected?.fileName} are removed, with their tags and notes. Any manual trades they replaced come back.`}
        onClose={closeSheet}
        onConfirm={undoImport}
        title="Undo this import?"
      >
        <ErrorNotice error={error} />
      </ConfirmSheet>
    </>
  );
}
