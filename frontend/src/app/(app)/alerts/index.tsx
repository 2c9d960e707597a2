import { AlertsScreen } from '@/features/alerts/screens/AlertsScreen';

export default AlertsScreen;
