import { EditTradeScreen } from '@/features/journal/screens/EditTradeScreen';

export default EditTradeScreen;
