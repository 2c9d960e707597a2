import { VerifyEmailScreen } from '@/features/auth/screens/VerifyEmailScreen';

export default VerifyEmailScreen;
