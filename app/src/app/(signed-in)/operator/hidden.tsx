import { HiddenReviewsScreen } from '../../../features/operator/hidden-reviews-screen';
import { onlyFor } from '../../../features/shell/only-for';

export default onlyFor('operator', HiddenReviewsScreen);
