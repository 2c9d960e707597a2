import { NewPlanScreen } from '@/features/plans/screens/NewPlanScreen';

export default NewPlanScreen;
