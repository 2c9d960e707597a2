/** Calls that read or write a whole file, which can outlast the default timeout. */
import { api, type ImportAnswers, type ImportDetail } from '@/services/api/generated';
import type { PickedFile } from '@/services/filePicker';

const FILE_TIMEOUT_MS = 120_000;

export const importApi = api.injectEndpoints({
  endpoints: (build) => ({
    downloadTrades: build.mutation<string, void>({
      query: () => ({ responseType: 'text', timeoutMs: FILE_TIMEOUT_MS, url: '/exports/trades' }),
    }),
    removeImport: build.mutation<unknown, string>({
      invalidatesTags: ['connections', 'performance', 'trades'],
      query: (importId) => ({ method: 'DELETE', timeoutMs: FILE_TIMEOUT_MS, url: `/imports/${importId}` }),
    }),
    sendImportAnswers: build.mutation<ImportDetail, { answers: ImportAnswers; importId: string }>({
      query: ({ answers, importId }) => ({
        body: answers,
        method: 'PUT',
        timeoutMs: FILE_TIMEOUT_MS,
        url: `/imports/${importId}/answers`,
      }),
    }),
    sendImportFile: build.mutation<ImportDetail, { connectionId?: string; file: PickedFile }>({
      query: ({ connectionId, file }) => {
        const body = new FormData();
        body.append('file', file.uploadPart);
        if (connectionId) body.append('connectionId', connectionId);
        return { body, method: 'POST', timeoutMs: FILE_TIMEOUT_MS, url: '/imports' };
      },
    }),
  }),
});

/** Returns the action that makes `detail` the cached reply of its import. */
export function cacheImport(detail: ImportDetail) {
  return api.util.upsertQueryEntries([
    { arg: { importId: detail.id }, endpointName: 'getImport', value: detail },
  ]);
}
