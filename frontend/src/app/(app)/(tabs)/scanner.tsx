import { ScannerScreen } from '@/features/scanner/screens/ScannerScreen';

export default ScannerScreen;
