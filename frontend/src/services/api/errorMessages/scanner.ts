import type { ErrorMessages } from '@/services/api/errorMessages/general';

export const SCANNER_ERROR_MESSAGES: ErrorMessages = {};
