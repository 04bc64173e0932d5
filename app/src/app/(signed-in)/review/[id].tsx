import { ReviewScreen } from '../../../features/reviews/review-screen';
import { onlyFor } from '../../../features/shell/only-for';

export default onlyFor('customer', ReviewScreen);
