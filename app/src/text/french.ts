import { account } from './fr/account';
import { actions } from './fr/actions';
import { availability } from './fr/availability';
import { bookings } from './fr/bookings';
import { business } from './fr/business';
import { calendars } from './fr/calendars';
import { clients } from './fr/clients';
import { common } from './fr/common';
import { day } from './fr/day';
import { door } from './fr/door';
import { enquiries } from './fr/enquiries';
import { helpNow } from './fr/help-now';
import { invoices } from './fr/invoices';
import { lines } from './fr/lines';
import { logbook } from './fr/logbook';
import { messages } from './fr/messages';
import { moderation } from './fr/moderation';
import { monitoring } from './fr/monitoring';
import { notifications } from './fr/notifications';
import { ownJobs } from './fr/own-jobs';
import { visits } from './fr/visits';
import { week } from './fr/week';
import { photos } from './fr/photos';
import { places } from './fr/places';
import { problems } from './fr/problems';
import { proposals } from './fr/proposals';
import { qualifications } from './fr/qualifications';
import { quotes } from './fr/quotes';
import { reviews } from './fr/reviews';
import { search } from './fr/search';
import { sharing } from './fr/sharing';
import { tradespeople } from './fr/tradespeople';
import { ui } from './fr/ui';
import { welcome } from './fr/welcome';

export const french = {
  account,
  actions,
  availability,
  bookings,
  business,
  calendars,
  clients,
  common,
  day,
  door,
  enquiries,
  helpNow,
  invoices,
  lines,
  logbook,
  messages,
  moderation,
  monitoring,
  notifications,
  ownJobs,
  photos,
  places,
  problems,
  proposals,
  qualifications,
  quotes,
  reviews,
  search,
  sharing,
  tradespeople,
  visits,
  week,
  ui,
  welcome,
};
