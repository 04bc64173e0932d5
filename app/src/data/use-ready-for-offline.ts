import { useBookings } from './bookings';
import { useWeeksKeptOffline } from './diary';
import { useNotifications } from './notifications';
import { useOverdueBookings } from './open-bookings';

/** Keeps these lists current while other screens are in front, since the network may be gone when they are opened. */
export function useReadyForOffline(): void {
  useBookings('upcoming', { unseen: true });
  useBookings('history', { unseen: true });
  useOverdueBookings({ unseen: true });
  useWeeksKeptOffline();
  useNotifications({ unseen: true });
}
