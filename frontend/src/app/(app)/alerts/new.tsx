import { NewAlertScreen } from '@/features/alerts/screens/NewAlertScreen';

export default NewAlertScreen;
