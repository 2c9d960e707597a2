import type { ErrorMessages } from '@/services/api/errorMessages/general';

export const BILLING_ERROR_MESSAGES: ErrorMessages = {
  billingUnavailable: 'The store isn’t answering right now. Try again in a moment.',
  invalidReceipt:
    'The store didn’t confirm this purchase. If you were charged, choose Restore purchases or ask the store for a refund.',
  purchaseOfAnotherAccount:
    'This purchase belongs to another Evenkeel account. Sign in to that account to use it.',
};
