import { AnalyseScreen } from '@/features/reports/screens/AnalyseScreen';

export default AnalyseScreen;
