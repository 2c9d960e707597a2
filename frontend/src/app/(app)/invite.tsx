import { InviteScreen } from '@/features/account/screens/InviteScreen';

export default InviteScreen;
