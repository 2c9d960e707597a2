import { ImportColumnsScreen } from '@/features/imports/screens/ImportColumnsScreen';

export default ImportColumnsScreen;
