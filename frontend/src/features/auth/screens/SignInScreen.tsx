import { Screen } from '@/components/ui/Screen';

export function SignInScreen() {
  return (
    <Screen isTab title="Sign in">
      {null}
    </Screen>
  );
}
