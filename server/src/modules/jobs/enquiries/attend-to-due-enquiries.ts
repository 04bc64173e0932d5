import { ROLES } from '@tradesman/contract/rules/roles';
import type { Context } from '../../../context';
import { lockDiaries } from '../../../db/change-diary';
import type { Trx } from '../../../db/schema';
import { notify, type NewNotification } from '../../notifications/notify';
import { notificationFor } from '../bookings/notify-party';
import { loadJobs, type LoadedJob } from '../load-jobs';
import { endingSoonNotification } from '../quotes/quote-notifications';
import { hasLostItsDates } from '../quotes/show-quote';
import { recordAnswer } from '../record-answer';
import { LAPSED, STILL_UNANSWERED } from './enquiry-notifications';
import { setLapse, settleEnquiry } from './write-enquiries';

const ENQUIRIES_PER_BATCH = 100;

/** Sends reminders and lets enquiries lapse. Servers that pick the same batch queue for its locks, and find it done. */
export async function attendToDueEnquiries({ db }: Context, now: Date): Promise<void> {
  for (;;) {
    const due = await db
      .selectFrom('enquiries')
      .select(['jobId', 'customerId', 'tradespersonId'])
      .where('dueAt', '<=', now)
      .orderBy('dueAt')
      .limit(ENQUIRIES_PER_BATCH)
      .execute();
    if (due.length === 0) return;

    await db.transaction().execute(async (trx) => {
      // A tradesperson's block, suspension or deletion closes enquiries under their own lock alone.
      for (const party of ['customerId', 'tradespersonId'] as const)
        await lockDiaries(
          trx,
          due.map((enquiry) => enquiry[party]),
        );
      const notifications: NewNotification[] = [];
      for (const job of await loadJobs(
        trx,
        due.map(({ jobId }) => jobId),
        now,
      ))
        notifications.push(...(await attendTo(trx, job, now)));
      await notify(trx, notifications, now);
    });
  }
}

async function attendTo(trx: Trx, job: LoadedJob, now: Date): Promise<NewNotification[]> {
  const { jobId, enquiry, answeredAt, customer, tradesperson } = job;
  if (!enquiry?.dueAt || enquiry.dueAt > now) return [];
  if (enquiry.status === 'lapsed') {
    await settleEnquiry(trx, jobId, { status: 'lapsed' }, now);
    if (job.quotes.length === 0) await recordAnswer(trx, [jobId], 'expired', enquiry.lapsesAt);
    return ROLES.map((role) => notificationFor(job, role, LAPSED));
  }

  await setLapse(trx, job, enquiry.lapsesAt, now);
  const quote = job.quotes.findLast((each) => each.status === 'open' && !hasLostItsDates(each, job, now));
  if (quote && customer.notificationsOn)
    return [notificationFor(job, 'customer', endingSoonNotification(quote, job))];
  return !answeredAt && tradesperson.notificationsOn
    ? [notificationFor(job, 'tradesperson', STILL_UNANSWERED)]
    : [];
}
