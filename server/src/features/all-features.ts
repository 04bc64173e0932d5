import type { Feature } from '../feature';
import { account } from './account/routes';
import { auth } from './auth/routes';
import { availability } from './availability/routes';
import { blocks } from './blocks/routes';
import { bookings } from './bookings/routes';
import { calendars } from './calendars/routes';
import { dataRights } from './data-rights/routes';
import { messages } from './messages/routes';
import { moderation } from './moderation/routes';
import { screenRoutes } from './moderation/screen-routes';
import { monitoring } from './monitoring/routes';
import { noShows } from './no-shows/routes';
import { notifications } from './notifications/routes';
import { photos } from './photos/routes';
import { places } from './places/routes';
import { proposals } from './proposals/routes';
import { qualifications } from './qualifications/routes';
import { reviews } from './reviews/routes';
import { search } from './search/routes';
import { serviceInfo } from './service-info/routes';
import { tradespeople } from './tradespeople/routes';
import { workingDay } from './working-day/routes';

// The minute job takes their steps in this order.
const product: Feature[] = [
  serviceInfo,
  auth,
  account,
  places,
  photos,
  tradespeople,
  availability,
  bookings,
  messages,
  proposals,
  workingDay,
  noShows,
  calendars,
  reviews,
  qualifications,
  blocks,
  moderation,
  notifications,
  search,
  monitoring,
];

export const features: Feature[] = [...product.map(screenRoutes), dataRights(product)];
