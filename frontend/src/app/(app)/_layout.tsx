import { SignedInLayout } from '@/features/shell/SignedInLayout';

export default SignedInLayout;

// A screen that a link opens has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
