import { InboxScreen } from '@/features/alerts/screens/InboxScreen';

export default InboxScreen;
