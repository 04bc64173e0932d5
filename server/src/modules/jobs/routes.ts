import { blocksApi } from '@tradesman/contract/api/blocks';
import { bookingsApi } from '@tradesman/contract/api/bookings';
import { diaryApi } from '@tradesman/contract/api/diary';
import { enquiriesApi } from '@tradesman/contract/api/enquiries';
import { jobLinksApi } from '@tradesman/contract/api/job-links';
import { jobsApi } from '@tradesman/contract/api/jobs';
import { noShowsApi } from '@tradesman/contract/api/no-shows';
import { notificationsApi } from '@tradesman/contract/api/notifications';
import { onCallApi } from '@tradesman/contract/api/on-call';
import { ownJobsApi } from '@tradesman/contract/api/own-jobs';
import { proposalsApi } from '@tradesman/contract/api/proposals';
import { quotesApi } from '@tradesman/contract/api/quotes';
import { workingDayApi } from '@tradesman/contract/api/working-day';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { attendToDueBookings } from './attend-to-due-bookings';
import { blockUser } from './block-user';
import { changeStatus } from './bookings/change-status';
import { listBookings } from './bookings/list-bookings';
import { listUsedTradespeople } from './bookings/list-used-tradespeople';
import { readOwnBooking } from './bookings/read-bookings';
import { requestBooking } from './bookings/request-booking';
import { showBooking } from './bookings/show-booking';
import { endJob } from './end-job';
import { attendToDueEnquiries } from './enquiries/attend-to-due-enquiries';
import { closeEnquiry } from './enquiries/close-enquiry';
import { readEnquiry } from './enquiries/read-enquiry';
import { sendEnquiry } from './enquiries/send-enquiry';
import { endIdleLinks, endLinksForNewPassword } from './links/end-links';
import { makeLink } from './links/make-link';
import { listJobs } from './list-jobs';
import { addOwnJob } from './own-jobs/add-own-job';
import { editOwnJob } from './own-jobs/edit-own-job';
import { listClientPlaces } from './own-jobs/list-client-places';
import { addVisit, moveVisit } from './own-jobs/own-visits';
import { forgettingAClient, personalData } from './personal-data';
import { checkTime } from './planning/check-time';
import { listArrivals } from './planning/list-arrivals';
import { listBestTimes } from './planning/list-best-times';
import { listDiary } from './planning/list-diary';
import { answerProposal } from './proposals/answer-proposal';
import { lapseProposals } from './proposals/lapse-proposals';
import { listOtherTimes } from './proposals/list-other-times';
import { propose } from './proposals/propose';
import { answerQuote, askForNewDates } from './quotes/answer-quote';
import { readUsualPrices } from './quotes/read-usual-prices';
import { sendQuote } from './quotes/send-quote';
import { readWholeJob } from './read-whole-job';
import { listComingReminders } from './reminders/list-coming-reminders';
import { setContact } from './set-contact';
import { correctLaterDelays, reportDelay } from './working-day/report-delay';
import { setOff } from './working-day/set-off';

export const jobs: Feature = {
  routes: [
    route(jobsApi.get, ({ db, params, caller, now }) => readWholeJob(db, params.id, caller, now)),
    route(jobsApi.list, listJobs),
    route(jobsApi.setContact, setContact),
    route(jobsApi.end, endJob),
    route(jobLinksApi.keep, (call) => makeLink(call)),
    route(jobLinksApi.replace, (call) => makeLink(call, call.newId)),
    route(enquiriesApi.send, sendEnquiry),
    route(enquiriesApi.get, ({ db, params, caller, now }) => readEnquiry(db, params.id, caller.id, now)),
    route(enquiriesApi.close, closeEnquiry),
    route(quotesApi.send, sendQuote),
    route(quotesApi.offerVisits, sendQuote),
    route(quotesApi.askForNewDates, askForNewDates),
    route(quotesApi.answer, answerQuote),
    route(quotesApi.usualPrices, readUsualPrices),
    route(ownJobsApi.add, addOwnJob),
    route(ownJobsApi.edit, editOwnJob),
    route(ownJobsApi.addVisit, addVisit),
    route(ownJobsApi.moveVisit, moveVisit),
    route(ownJobsApi.clientPlaces, listClientPlaces),
    route(diaryApi.list, listDiary),
    route(diaryApi.bestTimes, listBestTimes),
    route(diaryApi.checkTime, checkTime),
    route(onCallApi.arrivals, listArrivals),
    route(bookingsApi.request, requestBooking),
    route(bookingsApi.list, listBookings),
    route(bookingsApi.get, async ({ db, caller, params, now }) =>
      showBooking(await readOwnBooking(db, params.id, caller), caller.role, now),
    ),
    route(bookingsApi.changeStatus, (call) =>
      changeStatus(call, { ask: 'status', to: call.body.status, reason: call.body.reason }),
    ),
    route(bookingsApi.undo, (call) => changeStatus(call, { ask: 'undo', from: call.body.from })),
    route(bookingsApi.usedTradespeople, listUsedTradespeople),
    route(proposalsApi.otherTimes, listOtherTimes),
    route(proposalsApi.propose, propose),
    route(proposalsApi.answer, answerProposal),
    route(workingDayApi.setOff, setOff),
    route(workingDayApi.reportDelay, reportDelay),
    route(workingDayApi.correctLaterDelays, correctLaterDelays),
    route(noShowsApi.claim, (call) => changeStatus(call, { ask: 'report', onceKey: call.newId })),
    route(noShowsApi.withdraw, (call) => changeStatus(call, { ask: 'withdraw' })),
    route(noShowsApi.dispute, (call) => changeStatus(call, { ask: 'dispute' })),
    route(notificationsApi.comingReminders, listComingReminders),
    route(blocksApi.block, blockUser),
  ],
  afterDiaryChange: [lapseProposals],
  afterNewPassword: [endLinksForNewPassword],
  everyMinute: [attendToDueBookings, attendToDueEnquiries, endIdleLinks],
  forgettingAClient,
  personalData,
};
