import type { Feature } from './feature';
import { papers } from './modules/billing/papers/routes';
import { billing } from './modules/billing/routes';
import { calendars } from './modules/calendars/routes';
import { dataRights } from './modules/data-rights/routes';
import { diary } from './modules/diary/routes';
import { clientsAndTheirJobs } from './modules/jobs/clients/routes';
import { jobs } from './modules/jobs/routes';
import { messages } from './modules/messages/routes';
import { moderation } from './modules/moderation/routes';
import { screenRoutes } from './modules/moderation/screen-routes';
import { monitoring } from './modules/monitoring/routes';
import { serviceInfo } from './modules/monitoring/service-info/routes';
import { notifications } from './modules/notifications/routes';
import { logbook } from './modules/pages/logbook/routes';
import { pages } from './modules/pages/routes';
import { account } from './modules/people/account/routes';
import { auth } from './modules/people/auth/routes';
import { blocks } from './modules/people/blocks/routes';
import { clients } from './modules/people/clients/routes';
import { qualifications } from './modules/people/qualifications/routes';
import { tradespeople } from './modules/people/tradespeople/routes';
import { photos } from './modules/photos/routes';
import { places } from './modules/places/routes';
import { problems } from './modules/problems/routes';
import { reviews } from './modules/reviews/routes';
import { search } from './modules/search/routes';
import { workRecords } from './modules/work-records/routes';

// The minute job takes their steps in this order.
const product: Feature[] = [
  serviceInfo,
  auth,
  account,
  places,
  photos,
  tradespeople,
  diary,
  clients,
  jobs,
  clientsAndTheirJobs,
  messages,
  billing,
  papers,
  calendars,
  reviews,
  workRecords,
  problems,
  qualifications,
  blocks,
  moderation,
  pages,
  logbook,
  notifications,
  search,
  monitoring,
];

export const features: Feature[] = [...product.map(screenRoutes), dataRights(product)];
