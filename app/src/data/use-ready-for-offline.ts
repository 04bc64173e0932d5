import { useUpcomingJobs } from './bookings';
import { useWeeksKeptOffline } from './diary';
import { useWholeLogbook } from './logbook';
import { useNotifications } from './notifications';
import { useOverdueBookings } from './open-bookings';

/** Keeps these lists current while other screens are in front, since the network may be gone when they are opened. */
export function useReadyForOffline(): void {
  useUpcomingJobs({ unseen: true });
  useWholeLogbook({ unseen: true });
  useOverdueBookings({ unseen: true });
  useWeeksKeptOffline();
  useNotifications({ unseen: true });
}
