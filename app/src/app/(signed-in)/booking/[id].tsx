export { BookingDetailScreen as default } from '../../../features/booking-detail/booking-detail-screen';
