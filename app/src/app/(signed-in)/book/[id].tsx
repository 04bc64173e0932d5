import { BookingCalendarScreen } from '../../../features/booking-calendar/booking-calendar-screen';
import { onlyFor } from '../../../features/shell/only-for';

export default onlyFor('customer', BookingCalendarScreen);
