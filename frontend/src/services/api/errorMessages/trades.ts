import type { ErrorMessages } from '@/services/api/errorMessages/general';

export const TRADE_ERROR_MESSAGES: ErrorMessages = {
  tradeNotEditable: 'This trade is already closed, or its figures come from your broker.',
};
