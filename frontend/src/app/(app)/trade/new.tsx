import { NewTradeScreen } from '@/features/journal/screens/NewTradeScreen';

export default NewTradeScreen;
