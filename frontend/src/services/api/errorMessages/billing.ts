import type { ErrorMessages } from '@/services/api/errorMessages/general';

export const BILLING_ERROR_MESSAGES: ErrorMessages = {};
