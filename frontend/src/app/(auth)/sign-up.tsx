import { SignUpScreen } from '@/features/auth/screens/SignUpScreen';

export default SignUpScreen;
