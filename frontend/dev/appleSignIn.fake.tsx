import { Button } from '@/components/ui/Button';
import type { AppleSignIn } from '@/services/appleSignIn';

export const fakeAppleSignIn: AppleSignIn = {
  Button: ({ onPress }) => <Button label="Sign in with Apple" onPress={onPress} variant="secondary" />,
  // The dev server's stand-in reads the identity token as an email address.
  requestCredential: async () => ({
    authorizationCode: 'dev',
    identityToken: 'apple@example.com',
    nonce: 'dev',
  }),
};
