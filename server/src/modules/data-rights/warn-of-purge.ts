import type { Role } from '@tradesman/contract/rules/roles';
import { enqueueAll } from '../../background/queue';
import type { Trx } from '../../db/schema';
import { sayWhen } from '../../time/say-when';
import { notify, type NewNotification } from '../notifications/notify';
import { mailInvoices, selectInvoicesNaming, type InvoicesToMail } from './mail-invoices';
import { purgeTime } from './purge-due-accounts';
import { PURGE_WORDING } from './purge-notifications';

// A busy tradesperson leaves thousands of mails to draw, which can wait for any other task.
const AFTER_ALL_ELSE = 30_000;

/** Tells those who stand to lose something at the purge when that will be. */
export async function warnOfPurge(
  trx: Trx,
  { id, role }: { id: string; role: Role },
  now: Date,
): Promise<void> {
  await warnOfOwnJobs(trx, id, now);
  await warnOfInvoices(trx, { id, role }, now);
}

/**
 * A job agreed by phone does not end with its client's account. The purge empties it, though, which would leave the
 * tradesperson a visit with no name or address.
 */
async function warnOfOwnJobs(trx: Trx, leaverId: string, now: Date): Promise<void> {
  const nextVisits = await trx
    .selectFrom('clients')
    .innerJoin('users as keeper', 'keeper.id', 'clients.tradespersonId')
    .innerJoin('jobs', 'jobs.clientId', 'clients.id')
    .innerJoin('bookings', 'bookings.jobId', 'jobs.id')
    .distinctOn('jobs.id')
    .select(['keeper.id as userId', 'keeper.language', 'jobs.timezone', 'bookings.id as bookingId'])
    .where((is) => is.and({ 'clients.userId': leaverId, 'jobs.customerId': null, 'bookings.active': true }))
    .orderBy('jobs.id')
    .orderBy('slotStart')
    .execute();
  const warnings = nextVisits.map(({ language, timezone, ...about }): NewNotification => {
    const words = PURGE_WORDING[language];
    const title = words.hasLeft(words.someone.customer);
    const body = words.ownJob(sayWhen(purgeTime(now), timezone, language));
    return { ...about, kind: 'status_change', subkind: 'client_left', title, body, plainBody: body };
  });
  await notify(trx, warnings, now);
}

async function warnOfInvoices(trx: Trx, leaver: InvoicesToMail['leaver'], now: Date): Promise<void> {
  const latestOfEach = await selectInvoicesNaming(trx, leaver)
    .distinctOn('users.id')
    .orderBy('users.id')
    .orderBy('invoices.seq', 'desc')
    .execute();

  const warnings = latestOfEach.map((invoice): NewNotification => {
    const { id, jobId, name, timezone, userId, language } = invoice;
    const words = PURGE_WORDING[language];
    const someone = words.someone[leaver.role];
    const body = `${words.invoices(sayWhen(purgeTime(now), timezone, language))} ${words.download}`;
    return {
      userId,
      bookingId: null,
      jobId,
      invoiceId: id,
      kind: 'invoice',
      title: words.hasLeft(name ?? someone),
      plainTitle: words.hasLeft(someone),
      body,
      plainBody: body,
      // Its own mail goes out in place of an alert, even when alerts are off.
      alertUntil: now,
    };
  });
  await notify(trx, warnings, now);

  const mails = latestOfEach.map(({ userId }) => ({
    task: mailInvoices.name,
    payload: { leaver, userId, afterSeq: 0 } satisfies InvoicesToMail,
  }));
  await enqueueAll(trx, mails, AFTER_ALL_ELSE);
}
