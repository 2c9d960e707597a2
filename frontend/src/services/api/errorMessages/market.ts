import type { ErrorMessages } from '@/services/api/errorMessages/general';

export const MARKET_ERROR_MESSAGES: ErrorMessages = {};
