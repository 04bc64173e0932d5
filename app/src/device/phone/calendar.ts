// The newer API reaches the system's event form only through a calendar, and so only with access to them.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { overOpenSheets } from '../../ui/layers';
import type { Calendar } from '../calendar';

export const phoneCalendar: Calendar = {
  async offer({ title, start, end, location, notes, url }) {
    // Elsewhere the form needs no permission.
    if (Platform.OS === 'ios' && Number.parseInt(Platform.Version, 10) < 17)
      await requestCalendarPermissionsAsync();
    await overOpenSheets(() =>
      createEventInCalendarAsync({ title, startDate: start, endDate: end, location, notes, url }),
    );
  },
};
