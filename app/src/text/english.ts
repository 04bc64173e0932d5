import { account } from './en/account';
import { actions } from './en/actions';
import { availability } from './en/availability';
import { bookings } from './en/bookings';
import { business } from './en/business';
import { calendars } from './en/calendars';
import { clients } from './en/clients';
import { common } from './en/common';
import { day } from './en/day';
import { door } from './en/door';
import { enquiries } from './en/enquiries';
import { helpNow } from './en/help-now';
import { invoices } from './en/invoices';
import { lines } from './en/lines';
import { logbook } from './en/logbook';
import { messages } from './en/messages';
import { moderation } from './en/moderation';
import { monitoring } from './en/monitoring';
import { notifications } from './en/notifications';
import { ownJobs } from './en/own-jobs';
import { visits } from './en/visits';
import { week } from './en/week';
import { photos } from './en/photos';
import { places } from './en/places';
import { problems } from './en/problems';
import { proposals } from './en/proposals';
import { qualifications } from './en/qualifications';
import { quotes } from './en/quotes';
import { reviews } from './en/reviews';
import { search } from './en/search';
import { sharing } from './en/sharing';
import { tradespeople } from './en/tradespeople';
import { ui } from './en/ui';
import { welcome } from './en/welcome';

export const english = {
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
