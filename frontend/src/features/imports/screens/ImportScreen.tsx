import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ExportGuideSheet } from '@/features/imports/components/ExportGuideSheet';
import { ExportTradesRow } from '@/features/imports/components/ExportTradesRow';
import { ImportErrorNotice } from '@/features/imports/components/ImportErrorNotice';
import { EXPORT_GUIDES } from '@/features/imports/exportGuides';
import { cacheImport, importApi } from '@/features/imports/importApi';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useServices } from '@/services/services';
import { useAppDispatch } from '@/store/hooks';

const MAX_FILE_MEGABYTES = 25;

export function ImportScreen() {
  const { connectionId } = useLocalSearchParams<{ connectionId?: string }>();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const { filePicker } = useServices();
  const [sendFile, { error, isLoading, reset }] = importApi.useSendImportFileMutation();
  const [pickProblem, setPickProblem] = useState<string | null>(null);
  const [isGuideOpen, setIsGuideOpen] = useState(false);

  async function chooseFile() {
    const file = await filePicker.pickDocument().catch(() => null);
    if (file === 'cancelled') return;
    reset();
    if (file === null)
      return setPickProblem('That file couldn’t be opened. Save it to this phone and try again.');
    if ((file.sizeBytes ?? 0) > MAX_FILE_MEGABYTES * 1024 * 1024) {
      return setPickProblem(`${file.name} is larger than ${MAX_FILE_MEGABYTES} MB. Export a shorter period.`);
    }
    setPickProblem(null);
    const { data } = await sendFile({ connectionId, file });
    if (!data) return;
    dispatch(cacheImport(data));
    router.push({ params: { id: data.id }, pathname: '/import/[id]' });
  }

  const footer = (
    <>
      {pickProblem && <Notice message={pickProblem} tone="danger" />}
      <ImportErrorNotice error={error} />
      <Button
        icon="upload"
        isDisabled={isOffline}
        isLoading={isLoading}
        label={isLoading ? 'Reading your file' : 'Choose a file'}
        onPress={chooseFile}
      />
    </>
  );

  return (
    <Screen footer={footer} subtitle="From any broker or spreadsheet" title="Import a file">
      <ListCard leadTone="accent">
        <ListRow
          leading={<IconCircle name="bank" />}
          subtitle={`CSV, Excel, HTML or XML, up to ${MAX_FILE_MEGABYTES} MB`}
          title="Export your trade history"
        />
        <ListRow
          leading={<IconCircle name="eye" />}
          subtitle="See every row before anything is saved"
          title="Check the trades"
        />
        <ListRow
          leading={<IconCircle name="checkCircle" />}
          subtitle="Nothing is added twice, and you can undo"
          title="Add them to your journal"
        />
      </ListCard>
      <SectionHeader title="Your broker" />
      <ListCard>
        <ListRow
          onPress={() => setIsGuideOpen(true)}
          subtitle={`${Object.keys(EXPORT_GUIDES).length} brokers and platforms are recognised`}
          title="Which file to export"
        />
        <ListRow
          subtitle="Any table with a date, symbol, quantity and price works. We ask about columns we don’t know."
          title="Not listed?"
        />
      </ListCard>
      <SectionHeader title="Take your trades with you" />
      <ListCard>
        <ExportTradesRow />
      </ListCard>
      <ExportGuideSheet isVisible={isGuideOpen} onClose={() => setIsGuideOpen(false)} />
    </Screen>
  );
}
