import { cacheImport, importApi } from '@/features/imports/importApi';
import type { ImportAnswers, ImportDetail } from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';

/** Has the server read the file again with changed answers. `sendAnswers` resolves to whether it could. */
export function useImportAnswers(detail: ImportDetail) {
  const dispatch = useAppDispatch();
  const [send, { error, isLoading }] = importApi.useSendImportAnswersMutation();

  async function sendAnswers(changes: Partial<ImportAnswers>): Promise<boolean> {
    const { data } = await send({ answers: { ...detail.answers, ...changes }, importId: detail.id });
    if (data) dispatch(cacheImport(data));
    return data !== undefined;
  }

  return { error, isSending: isLoading, sendAnswers };
}

export type SendAnswers = ReturnType<typeof useImportAnswers>['sendAnswers'];
