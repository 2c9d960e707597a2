import type { ErrorMessages } from '@/services/api/errorMessages/general';

export const PERFORMANCE_ERROR_MESSAGES: ErrorMessages = {
  tooFewTrades: 'A review needs at least 20 closed trades. Choose a longer range, or come back with more.',
};
