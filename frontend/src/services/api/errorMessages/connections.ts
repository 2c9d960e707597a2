import type { ErrorMessages } from '@/services/api/errorMessages/general';

export const CONNECTION_ERROR_MESSAGES = {
  connectionLimit: 'You’ve reached your limit of brokers. Remove one to add another.',
  connectionPaused: 'This broker is paused because Free includes one. Go Pro, or remove your other brokers.',
  flexQueryInvalid:
    'We can’t use this Flex query. Check its ID, and that it gives Trades as XML with all fields and the default date format.',
  keyCannotRead:
    'This key can’t read your trades. Make a new one with the reading rights from the set-up steps.',
  keyExpired: 'This key has expired. Make a new read-only key.',
  keyInvalid:
    'Your broker doesn’t recognise this key. Check that you copied all of it and that it hasn’t been deleted, or make a new one.',
  keyIpRestricted:
    'This key only works from other IP addresses. Allow Evenkeel’s address in the key’s settings, or lift the restriction.',
  keyNotReadOnly:
    'This key can trade or move money, so we don’t keep it. Delete it at your broker and make one that can only read.',
  keyRejected:
    'Your broker turned this key away. Check that it is complete, still active, and not tied to another IP address.',
  keyRightsUnknown: 'We couldn’t confirm that this key is read-only, so we didn’t use it. Try a new key.',
  noKey: 'This broker has no key yet. Add one to sync.',
  venueRateLimited: 'Your broker asked us to slow down. Try again in a few minutes.',
  venueUnavailable: 'Your broker isn’t answering right now. Try again in a few minutes.',
} satisfies ErrorMessages;
