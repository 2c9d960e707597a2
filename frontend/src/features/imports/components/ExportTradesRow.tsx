import { importApi } from '@/features/imports/importApi';
import { FileExportRow } from '@/features/shared/FileExportRow';

export function ExportTradesRow() {
  const [downloadTrades, download] = importApi.useDownloadTradesMutation();

  async function downloadCsv() {
    // Decoding the reply drops the byte order mark, without which Excel misreads accents.
    return (await downloadTrades().unwrap()).replace(/^\uFEFF?/, '\uFEFF');
  }

  return (
    <FileExportRow
      download={download}
      downloadContent={downloadCsv}
      fileName="evenkeel-trades.csv"
      mimeType="text/csv"
      subtitle="Every trade, with its tag and note"
      title="Export trades as CSV"
    />
  );
}
