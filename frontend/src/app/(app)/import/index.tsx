import { ImportScreen } from '@/features/imports/screens/ImportScreen';

export default ImportScreen;
