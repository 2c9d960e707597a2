import { JournalScreen } from '@/features/journal/screens/JournalScreen';

export default JournalScreen;
