import type { ErrorMessages } from '@/services/api/errorMessages/general';

export const REPORT_ERROR_MESSAGES: ErrorMessages = {};
