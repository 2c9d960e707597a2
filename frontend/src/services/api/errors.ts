import { ACCOUNT_ERROR_MESSAGES } from '@/services/api/errorMessages/account';
import { ALERT_ERROR_MESSAGES } from '@/services/api/errorMessages/alerts';
import { BILLING_ERROR_MESSAGES } from '@/services/api/errorMessages/billing';
import { CONNECTION_ERROR_MESSAGES } from '@/services/api/errorMessages/connections';
import { GENERAL_ERROR_MESSAGES, type ErrorMessages } from '@/services/api/errorMessages/general';
import { IMPORT_ERROR_MESSAGES } from '@/services/api/errorMessages/imports';
import { MARKET_ERROR_MESSAGES } from '@/services/api/errorMessages/market';
import { PERFORMANCE_ERROR_MESSAGES } from '@/services/api/errorMessages/performance';
import { PLAN_ERROR_MESSAGES } from '@/services/api/errorMessages/plans';
import { REPORT_ERROR_MESSAGES } from '@/services/api/errorMessages/reports';
import { SCANNER_ERROR_MESSAGES } from '@/services/api/errorMessages/scanner';
import { TRADE_ERROR_MESSAGES } from '@/services/api/errorMessages/trades';
import type { ApiError } from '@/services/api/transport';

const ERROR_MESSAGES: ErrorMessages = {
  ...GENERAL_ERROR_MESSAGES,
  ...ACCOUNT_ERROR_MESSAGES,
  ...ALERT_ERROR_MESSAGES,
  ...BILLING_ERROR_MESSAGES,
  ...CONNECTION_ERROR_MESSAGES,
  ...IMPORT_ERROR_MESSAGES,
  ...MARKET_ERROR_MESSAGES,
  ...PERFORMANCE_ERROR_MESSAGES,
  ...PLAN_ERROR_MESSAGES,
  ...REPORT_ERROR_MESSAGES,
  ...SCANNER_ERROR_MESSAGES,
  ...TRADE_ERROR_MESSAGES,
};

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'code' in error && 'status' in error;
}

export function getErrorCode(error: unknown): ApiError['code'] {
  return isApiError(error) ? error.code : 'internalError';
}

/** Returns the user's wording of any error from a query or a mutation. */
export function getErrorMessage(error: unknown): string {
  return ERROR_MESSAGES[getErrorCode(error)] ?? GENERAL_ERROR_MESSAGES.internalError;
}

/** Returns whether the same request may succeed later, as opposed to having been refused. */
export function isTransientError(error: unknown): boolean {
  return !isApiError(error) || error.status === null || error.status === 429 || error.status >= 500;
}
