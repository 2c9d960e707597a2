import { PerformanceScreen } from '@/features/performance/screens/PerformanceScreen';

export default PerformanceScreen;
