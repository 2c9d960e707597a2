import type { ErrorMessages } from '@/services/api/errorMessages/general';

export const PLAN_ERROR_MESSAGES: ErrorMessages = {};
