import type { ErrorMessages } from '@/services/api/errorMessages/general';

export const IMPORT_ERROR_MESSAGES: ErrorMessages = {};
