import { calendarsApi } from '@tradesman/contract/api/calendars';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { createFeed, endFeedForNewPassword, readFeedState, removeFeed } from './own-feed';
import { serveFeed } from './serve-feed';

export const calendars: Feature = {
  routes: [
    route(calendarsApi.feedState, ({ db, caller }) => readFeedState(db, caller.id)),
    route(calendarsApi.createFeed, createFeed),
    route(calendarsApi.removeFeed, ({ db, caller }) => removeFeed(db, caller.id)),
    route(calendarsApi.feed, serveFeed),
  ],
  afterNewPassword: [endFeedForNewPassword],
  personalData: {
    calendarFeeds: { ownedBy: ['userId'], export: readFeedState },
    calendars: { ownedBy: ['tradespersonId'], export: ['id', 'name', 'allDayBusy', 'readAt'] },
  },
};
