import { TradeListScreen } from '@/features/journal/screens/TradeListScreen';

export default TradeListScreen;
