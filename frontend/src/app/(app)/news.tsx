import { NewsScreen } from '@/features/market/screens/NewsScreen';

export default NewsScreen;
