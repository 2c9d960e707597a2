import { ImportDetailScreen } from '@/features/imports/screens/ImportDetailScreen';

export default ImportDetailScreen;
