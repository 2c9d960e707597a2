import { SearchScreen } from '@/features/market/screens/SearchScreen';

export default SearchScreen;
