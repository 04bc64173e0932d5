import { toICalendar } from '@tradesman/contract/text/icalendar';
import type { Calendar } from '../calendar';
import { browserFiles } from './files';

export const browserCalendar: Calendar = {
  offer: (event) =>
    browserFiles.offer({
      name: 'booking.ics',
      mediaType: 'text/calendar',
      content: toICalendar([event], 'file'),
    }),
};
