import type { ErrorMessages } from '@/services/api/errorMessages/general';

export const PERFORMANCE_ERROR_MESSAGES: ErrorMessages = {};
