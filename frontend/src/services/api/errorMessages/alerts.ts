import type { ErrorMessages } from '@/services/api/errorMessages/general';

export const ALERT_ERROR_MESSAGES: ErrorMessages = {};
