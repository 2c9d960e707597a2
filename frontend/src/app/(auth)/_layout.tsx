import { SignedOutLayout } from '@/features/shell/SignedOutLayout';

export default SignedOutLayout;
