import type { ErrorMessages } from '@/services/api/errorMessages/general';

export const ALERT_ERROR_MESSAGES: ErrorMessages = {
  tooManyAlerts: 'You have 200 alerts, the most that fit. Delete one to add another.',
};
