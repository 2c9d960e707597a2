import { useState } from 'react';

import { getDeviceTimezone } from '@/features/auth/deviceTimezone';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { useSignInWithAppleMutation } from '@/services/api/generated';
import { useServices } from '@/services/services';
import { useAppDispatch } from '@/store/hooks';
import { signedIn } from '@/store/session';

type AppleSignInButtonProps = { inviteCode?: string };

export function AppleSignInButton({ inviteCode }: AppleSignInButtonProps) {
  const { appleSignIn } = useServices();
  const dispatch = useAppDispatch();
  const [signInWithApple] = useSignInWithAppleMutation();
  const [error, setError] = useState<unknown>();

  async function signIn() {
    setError(undefined);
    const credential = await appleSignIn.requestCredential();
    if (credential === 'cancelled') return;
    const request = { appleSignIn: { ...credential, inviteCode, timezone: getDeviceTimezone() } };
    dispatch(signedIn((await signInWithApple(request).unwrap()).token));
  }

  return (
    <>
      <appleSignIn.Button onPress={() => void signIn().catch(setError)} />
      <ErrorNotice error={error} />
    </>
  );
}
