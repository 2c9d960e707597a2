import { PlansScreen } from '@/features/plans/screens/PlansScreen';

export default PlansScreen;
