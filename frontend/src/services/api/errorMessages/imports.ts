import type { ErrorMessages } from '@/services/api/errorMessages/general';

export const IMPORT_ERROR_MESSAGES: ErrorMessages = {
  fileRejected: 'We couldn’t read that file. Export your trade history again.',
  importStateConflict: 'This import has changed since you opened it. Go back and choose the file again.',
};
