import { ResendScreen } from '../../../features/bookings/resend-screen';
import { onlyFor } from '../../../features/shell/only-for';

export default onlyFor('customer', ResendScreen);
