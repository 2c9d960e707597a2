import { PaywallScreen } from '@/features/billing/screens/PaywallScreen';

export default PaywallScreen;
