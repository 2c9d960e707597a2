import type { ErrorMessages } from '@/services/api/errorMessages/general';

export const SCANNER_ERROR_MESSAGES: ErrorMessages = {
  scanLimitReached: 'You’ve used today’s scan. Your next scan is tomorrow.',
  scannerNotSetUp: 'Set up the scanner first.',
};
