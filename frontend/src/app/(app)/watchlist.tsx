import { WatchlistScreen } from '@/features/watchlist/screens/WatchlistScreen';

export default WatchlistScreen;
