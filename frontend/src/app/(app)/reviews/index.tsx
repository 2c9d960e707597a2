import { ReviewsScreen } from '@/features/reviews/screens/ReviewsScreen';

export default ReviewsScreen;
