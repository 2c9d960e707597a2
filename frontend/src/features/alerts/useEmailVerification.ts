import { router } from 'expo-router';

import { useRequestVerificationMutation } from '@/services/api/generated';

/** Returns a function that sends a new code, since the one from sign-up has expired, and asks for it. */
export function useEmailVerification(): (navigation: 'push' | 'replace') => void {
  const [requestCode] = useRequestVerificationMutation();

  return (navigation) => {
    void requestCode();
    router[navigation]('/verify-email');
  };
}
