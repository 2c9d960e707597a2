import { BriefingScreen } from '@/features/alerts/screens/BriefingScreen';

export default BriefingScreen;
