export const MAX_CALENDARS = 5;
export const MAX_CALENDAR_MEGABYTES = 20;
export const MAX_CALENDAR_BYTES = MAX_CALENDAR_MEGABYTES * 2 ** 20;
export const MAX_CALENDAR_NAME = 60;

/** Why a whole calendar could not be read. */
export type CalendarProblem =
  | 'not_allowed'
  | 'unreachable'
  | 'refused'
  | 'redirects'
  | 'too_large'
  | 'empty'
  | 'web_page'
  | 'zipped'
  | 'not_a_calendar'
  | 'cut_short'
  | 'too_many_events';

export class UnreadableCalendar extends Error {
  constructor(readonly problem: CalendarProblem) {
    super(problem);
  }
}
