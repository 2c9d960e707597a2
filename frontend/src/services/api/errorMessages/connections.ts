import type { ErrorMessages } from '@/services/api/errorMessages/general';

export const CONNECTION_ERROR_MESSAGES: ErrorMessages = {};
