import { ConnectionsScreen } from '@/features/connections/screens/ConnectionsScreen';

export default ConnectionsScreen;
