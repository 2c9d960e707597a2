import { VenueSetupScreen } from '@/features/connections/screens/VenueSetupScreen';

export default VenueSetupScreen;
