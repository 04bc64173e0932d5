import type { OperatorAction } from '@tradesman/contract/api/moderation';
import type { ReportKind } from '@tradesman/contract/api/reports';
import type { ContentKind } from '@tradesman/contract/text/content-kinds';
import type { ReadContent, RemoveItem } from '../../user-content';
import {
  removeBusinessDetail,
  removeClientAddress,
  removeClientName,
  removeInvoicedTitle,
  removeInvoiceText,
} from '../billing/invoice-content';
import {
  detachJobPhoto,
  removeAccessNotes,
  removeAddress,
  removeBookedServiceName,
  removeCancelReason,
  removeContact,
  removeDescription,
} from '../jobs/job-content';
import { removeLineWording, removeQuoteNote, removeQuoteTitle } from '../jobs/quotes/quote-content';
import { detachMessagePhoto, readMessage, removeMessageText } from '../messages/message-content';
import { removeNamesFromNotifications } from '../notifications/personal-data';
import { removeName, unsetProfilePhoto } from '../people/account/remove-content';
import { rejectQualification } from '../people/qualifications/verdicts';
import { removeBio, removeServiceName, removeSkill } from '../people/tradespeople/remove-content';
import { removePhoto } from '../photos/remove-photos';
import { detachProblemPhoto, removeProblemText } from '../problems/problem-content';
import { removeReply, removeReviewedServiceName, setReviewsHidden } from '../reviews/remove-content';
import { detachWorkPhoto, removeWorkNote } from '../work-records/record-content';
import { readAllReviews, readBooking, readJob, readProfile, readReply, readReview } from './read-content';

/** How to find the texts and photos in whatever can be reported. */
export const READERS: Record<ReportKind, ReadContent> = {
  profile: readProfile,
  booking: readBooking,
  job: readJob,
  message: readMessage,
  review: readReview,
  reply: readReply,
  review_pattern: readAllReviews,
  // It is about the tradesperson's work, and not about anything that they wrote.
  problem: async () => undefined,
};

interface Kind {
  /** A step for each table that holds it or a copy. */
  removal: RemoveItem[];
  /** In place of `content_removed`, where an operator can do the same without a report. */
  loggedAs?: OperatorAction;
}

// A job takes its title from a service or a quote, and passes it on.
const REMOVING_A_TITLE = [
  removeQuoteTitle,
  removeBookedServiceName,
  removeInvoicedTitle,
  removeReviewedServiceName,
  removeNamesFromNotifications,
];

// One photo may have been sent in both ways.
const REMOVING_A_SENT_PHOTO = [detachMessagePhoto, detachProblemPhoto, removePhoto];

export const KINDS: Record<ContentKind, Kind> = {
  name: { removal: [removeName, removeClientName, removeBusinessDetail, removeNamesFromNotifications] },
  profile_photo: { removal: [unsetProfilePhoto, removePhoto] },
  bio: { removal: [removeBio] },
  skill: { removal: [removeSkill] },
  service_name: { removal: [removeServiceName, ...REMOVING_A_TITLE] },
  qualification: { removal: [rejectQualification], loggedAs: 'qualification_rejected' },
  past_work: { removal: [removePhoto] },
  review: {
    removal: [(trx, { id, alsoChange }) => setReviewsHidden(trx, { id }, true, alsoChange)],
    loggedAs: 'review_hidden',
  },
  all_reviews: {
    removal: [(trx, { id, alsoChange }) => setReviewsHidden(trx, { customerId: id }, true, alsoChange)],
    loggedAs: 'all_reviews_hidden',
  },
  reply: { removal: [removeReply], loggedAs: 'reply_removed' },
  message: { removal: [removeMessageText] },
  message_photo: { removal: REMOVING_A_SENT_PHOTO },
  problem: { removal: [removeProblemText] },
  problem_photo: { removal: REMOVING_A_SENT_PHOTO },
  description: { removal: [removeDescription] },
  job_photo: { removal: [detachJobPhoto, removePhoto] },
  address: { removal: [removeAddress, removeClientAddress] },
  access_notes: { removal: [removeAccessNotes, removeClientAddress] },
  contact: { removal: [removeContact] },
  quote_title: { removal: REMOVING_A_TITLE },
  quote_line: { removal: [removeLineWording] },
  quote_note: { removal: [removeQuoteNote] },
  invoice_text: { removal: [removeInvoiceText] },
  invoice_client: { removal: [removeClientName, removeClientAddress] },
  business_detail: { removal: [removeBusinessDetail] },
  work_note: { removal: [removeWorkNote] },
  work_photo: { removal: [detachWorkPhoto, removePhoto] },
  cancel_reason: { removal: [removeCancelReason] },
  notifications: { removal: [removeNamesFromNotifications] },
};
