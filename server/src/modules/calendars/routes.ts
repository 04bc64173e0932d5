import { calendarsApi } from '@tradesman/contract/api/calendars';
import { outsideCalendarsApi } from '@tradesman/contract/api/outside-calendars';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { addCalendar, readAgainNow, removeCalendar, replaceFile } from './change-calendars';
import { attendToDueCalendars, readCalendarAgain } from './keep-calendars-current';
import { exportCalendars, listCalendars } from './list-calendars';
import { createFeed, endFeedForNewPassword, readFeedState, removeFeed } from './own-feed';
import { serveFeed } from './serve-feed';

export const calendars: Feature = {
  routes: [
    route(calendarsApi.feedState, ({ db, caller }) => readFeedState(db, caller.id)),
    route(calendarsApi.createFeed, createFeed),
    route(calendarsApi.removeFeed, ({ db, caller }) => removeFeed(db, caller.id)),
    route(calendarsApi.feed, serveFeed),
    route(outsideCalendarsApi.list, listCalendars),
    route(outsideCalendarsApi.add, addCalendar),
    route(outsideCalendarsApi.readAgain, readAgainNow),
    route(outsideCalendarsApi.replaceFile, replaceFile),
    route(outsideCalendarsApi.remove, removeCalendar),
  ],
  everyMinute: [attendToDueCalendars],
  tasks: [readCalendarAgain],
  afterNewPassword: [endFeedForNewPassword],
  personalData: {
    calendarFeeds: { ownedBy: ['userId'], export: readFeedState },
    calendars: { ownedBy: ['tradespersonId'], export: exportCalendars },
  },
};
