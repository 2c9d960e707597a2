import type { ErrorMessages } from '@/services/api/errorMessages/general';

export const PLAN_ERROR_MESSAGES: ErrorMessages = {
  tooManyPlans: 'You have as many plans as Evenkeel holds. Delete one to add another.',
};
