import type { CalendarEvent } from '@tradesman/contract/text/icalendar';

export interface Calendar {
  /** Hands an event to the user's own calendar, where they save it or not. */
  offer: (event: CalendarEvent) => Promise<void>;
}
