import { ConnectionScreen } from '@/features/connections/screens/ConnectionScreen';

export default ConnectionScreen;
