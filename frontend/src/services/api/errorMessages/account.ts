import type { ErrorMessages } from '@/services/api/errorMessages/general';

export const ACCOUNT_ERROR_MESSAGES: ErrorMessages = {
  emailTaken: 'This email already has an account. Sign in, or reset its password.',
  invalidCredentials: 'That email and password don’t match.',
  noCredits: 'You have no reports left.',
};
