import { VenuesScreen } from '@/features/connections/screens/VenuesScreen';

export default VenuesScreen;
