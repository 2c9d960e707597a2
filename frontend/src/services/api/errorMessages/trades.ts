import type { ErrorMessages } from '@/services/api/errorMessages/general';

export const TRADE_ERROR_MESSAGES: ErrorMessages = {};
