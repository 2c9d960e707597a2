import { ScannerSetupScreen } from '@/features/scanner/screens/ScannerSetupScreen';

export default ScannerSetupScreen;
