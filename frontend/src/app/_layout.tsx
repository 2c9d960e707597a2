import { RootLayout } from '@/features/shell/RootLayout';

export default RootLayout;
export { CrashScreen as ErrorBoundary } from '@/features/shell/CrashScreen';
