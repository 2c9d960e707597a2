import { TradeScreen } from '@/features/journal/screens/TradeScreen';

export default TradeScreen;
