export { CalendarFeedScreen as default } from '../../../features/calendars/calendar-feed-screen';
