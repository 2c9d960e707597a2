import type { ErrorMessages } from '@/services/api/errorMessages/general';

export const REPORT_ERROR_MESSAGES = {
  emptyReportRequest: 'Ask a question, choose a ticker or add a chart.',
  imageTooLarge: 'Images can be up to 15 MB and 50 megapixels. Send a screenshot or a smaller photo.',
  noMarketData: 'There are no prices for that asset yet. Choose another.',
  reportStateConflict: 'This report has changed in the meantime. Open it again.',
  unreadableImage: 'That file can’t be opened as an image. Send a PNG, JPEG, WebP or HEIC picture.',
} satisfies ErrorMessages;
