import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { ImportErrorNotice } from '@/features/imports/components/ImportErrorNotice';
import { PreviewNotices } from '@/features/imports/components/PreviewNotices';
import { PreviewSection } from '@/features/imports/components/PreviewSection';
import { PreviewSettings } from '@/features/imports/components/PreviewSettings';
import { PreviewSummaryCard } from '@/features/imports/components/PreviewSummaryCard';
import { PreviewTradeRow } from '@/features/imports/components/PreviewTradeRow';
import { cacheImport } from '@/features/imports/importApi';
import { useImportAnswers } from '@/features/imports/useImportAnswers';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useCommitImportMutation, type ImportDetail, type InvalidImportRow } from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { goBack } from '@/utils/navigation';
import { formatCount } from '@/utils/numbers';

type ImportPreviewProps = { detail: ImportDetail };

export function ImportPreview({ detail }: ImportPreviewProps) {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const { error: answerError, isSending, sendAnswers } = useImportAnswers(detail);
  const [commitImport, commit] = useCommitImportMutation();
  const hasFailed = detail.status === 'failed';

  async function startImport() {
    const { data } = await commitImport({ importId: detail.id });
    if (data) dispatch(cacheImport(data));
  }

  const footer = (
    <>
      {hasFailed && (
        <Notice message="The import didn’t finish, and nothing was saved. Try again." tone="danger" />
      )}
      <ImportErrorNotice error={commit.error ?? answerError} />
      {detail.hasNewActivity ? (
        <Button
          isDisabled={isOffline}
          isLoading={commit.isLoading || isSending}
          label={isSending ? 'Reading the file' : describeCommit(detail)}
          onPress={startImport}
        />
      ) : (
        <Button isLoading={isSending} label="Choose another file" onPress={goBack} variant="secondary" />
      )}
    </>
  );

  return (
    <Screen footer={footer} subtitle={detail.fileName} title="Check your import">
      <PreviewSummaryCard detail={detail} />
      {!detail.hasNewActivity && <Notice message="There’s nothing new to import from this file." />}
      <PreviewNotices detail={detail} />
      <PreviewSettings detail={detail} isDisabled={isOffline || isSending} onAnswer={sendAnswers} />
      <PreviewSection
        items={detail.invalidRows}
        renderRow={renderInvalidRow}
        title="Not imported"
        totalCount={detail.invalidRowCount}
      />
      <PreviewSection
        items={detail.newTrades}
        renderRow={(trade) => <PreviewTradeRow timezone={detail.answers.timezone} trade={trade} />}
        title="New trades"
        totalCount={detail.newTradeCount}
      />
      {detail.hasNewActivity && (
        <Text align="center" color="muted" variant="caption">
          Goes into your connection “{detail.connectionName}”.
        </Text>
      )}
    </Screen>
  );
}

function describeCommit({ newTradeCount, updatedTradeCount }: ImportDetail): string {
  if (newTradeCount > 0) return `Import ${formatCount(newTradeCount, 'trade')}`;
  return updatedTradeCount > 0 ? `Update ${formatCount(updatedTradeCount, 'trade')}` : 'Save these fills';
}

function renderInvalidRow({ excerpt, line, message }: InvalidImportRow) {
  return (
    <ListRow
      leading={<Icon color="danger" name="warning" />}
      subtitle={excerpt}
      title={`Row ${line}: ${message}`}
    />
  );
}
