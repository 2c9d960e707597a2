import { AssetScreen } from '@/features/market/screens/AssetScreen';

export default AssetScreen;
