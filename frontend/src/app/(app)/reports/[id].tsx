import { ReportScreen } from '@/features/reports/screens/ReportScreen';

export default ReportScreen;
