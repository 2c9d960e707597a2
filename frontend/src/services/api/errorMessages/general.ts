import type { ApiError } from '@/services/api/transport';

export type ErrorMessages = Partial<Record<ApiError['code'], string>>;

export const GENERAL_ERROR_MESSAGES = {
  bodyTooLarge: 'That is too large to send. Images can be up to 15 MB and broker files up to 25 MB.',
  internalError: 'Something went wrong on our side. Try again.',
  invalidRequest: 'Something you entered isn’t valid. Check it and try again.',
  notFound: 'We couldn’t find that. It may have been deleted.',
  offline: 'We can’t reach Evenkeel. Check your connection and try again.',
  proRequired: 'This is part of Evenkeel Pro.',
  rateLimited: 'Too many tries. Wait a few minutes and try again.',
  serviceUnavailable: 'Evenkeel is briefly unavailable. Try again in a moment.',
  timeout: 'That took too long. Try again.',
  unauthorized: 'Your session has ended. Sign in again.',
} satisfies ErrorMessages;
