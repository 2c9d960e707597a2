import { NewPlanEditorScreen } from '@/features/plans/screens/NewPlanEditorScreen';

export default NewPlanEditorScreen;
