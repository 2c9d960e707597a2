import { EditPlanScreen } from '@/features/plans/screens/EditPlanScreen';

export default EditPlanScreen;
