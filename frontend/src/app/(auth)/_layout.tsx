import { SignedOutLayout } from '@/features/shell/SignedOutLayout';

export default SignedOutLayout;

// An invite link opens sign-up with sign-in behind it.
export const unstable_settings = { anchor: 'sign-in' };
