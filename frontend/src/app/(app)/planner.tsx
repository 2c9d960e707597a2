import { PlannerScreen } from '@/features/planner/screens/PlannerScreen';

export default PlannerScreen;
