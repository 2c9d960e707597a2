import { ReviewScreen } from '@/features/reviews/screens/ReviewScreen';

export default ReviewScreen;
