import type { ErrorMessages } from '@/services/api/errorMessages/general';

export const ACCOUNT_ERROR_MESSAGES: ErrorMessages = {
  appleEmailMissing:
    'Apple didn’t share a verified email address. Create an account with your email instead.',
  appleSignInRefused: 'Apple couldn’t confirm that sign-in. Try again.',
  appleSignInUnavailable: 'Sign in with Apple is unavailable right now. Try again later.',
  emailTaken: 'This email already has an account. Sign in, or reset its password.',
  invalidCredentials: 'That email and password don’t match.',
  invalidCode: 'That code is wrong or has expired.',
  invalidInviteCode: 'We don’t know that invite code. Check it, or leave it empty.',
  noCredits: 'You have no reports left.',
  selfInvite: 'You can’t use your own invite code.',
  unverifiedAccountExists: 'This email has an account that was never verified. Reset its password first.',
  wrongPassword: 'That isn’t your current password.',
};
