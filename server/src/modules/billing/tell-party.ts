import type { RateLimit } from '@tradesman/contract/api/endpoint';
import type { Invoice } from '@tradesman/contract/api/invoices';
import type { Role } from '@tradesman/contract/rules/roles';
import type { Trx } from '../../db/schema';
import { takeUse } from '../../http/rate-limit';
import { notificationFor, type PartyNotification } from '../jobs/bookings/notify-party';
import { selectJobs, type StoredJob } from '../jobs/read-jobs';
import { dropSupersededAlerts, notify, sendStreamEvent, type NewNotification } from '../notifications/notify';

type About = Pick<Invoice, 'id' | 'jobId'>;

const NOTICES_OF_AN_INVOICE: RateLimit = { max: 3, seconds: 24 * 3600 };

/** It opens the invoice, and ends every earlier alert about it. */
export function aboutInvoice(
  job: StoredJob,
  invoice: About,
  recipient: Role,
  news: PartyNotification,
): NewNotification {
  const topic = `invoice ${invoice.id}`;
  const terms = { invoiceId: invoice.id, topic, supersedes: [topic] };
  return notificationFor(job, recipient, { ...news, ...terms });
}

/** For what happens to an invoice only once. */
export async function tell(
  trx: Trx,
  recipient: Role,
  invoice: About,
  news: PartyNotification,
  now: Date,
): Promise<void> {
  await notify(trx, [aboutInvoice(await readJob(trx, invoice), invoice, recipient, news)], now);
}

/** For what can be done and undone without end. Past a few a day, or after a block, only open screens follow it. */
export async function tellSparingly(
  trx: Trx,
  recipient: Role,
  invoice: About,
  news: PartyNotification,
  now: Date,
): Promise<void> {
  const job = await readJob(trx, invoice);
  const notification = aboutInvoice(job, invoice, recipient, news);
  const key = `notices of ${invoice.id} to its ${recipient}`;
  if (!job.frozen && (await takeUse(trx, key, NOTICES_OF_AN_INVOICE, now)))
    return notify(trx, [notification], now);
  await dropSupersededAlerts(trx, [notification]);
  await sendStreamEvent(trx, notification);
}

function readJob(trx: Trx, { jobId }: About): Promise<StoredJob> {
  return selectJobs(trx).where('jobs.id', '=', jobId).executeTakeFirstOrThrow();
}
