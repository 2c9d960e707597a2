import { FileExportRow } from '@/features/shared/FileExportRow';
import { api } from '@/services/api/generated';

const EXPORT_TIMEOUT_MS = 120_000;

// The generated endpoint parses the JSON, which would round long decimals.
const { useDownloadAccountExportMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    downloadAccountExport: build.mutation<string, void>({
      query: () => ({ responseType: 'text', timeoutMs: EXPORT_TIMEOUT_MS, url: '/account/export' }),
    }),
  }),
});

export function ExportRow() {
  const [downloadExport, download] = useDownloadAccountExportMutation();
  return (
    <FileExportRow
      download={download}
      downloadContent={() => downloadExport().unwrap()}
      fileName="evenkeel-export.json"
      mimeType="application/json"
      subtitle="Trades, plans, reports and settings in one file"
      title="Export everything"
    />
  );
}
