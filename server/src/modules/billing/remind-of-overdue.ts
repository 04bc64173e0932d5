import { ROLES } from '@tradesman/contract/rules/roles';
import { inBatches } from '../../background/in-batches';
import type { Context } from '../../context';
import { anyOf } from '../../db/expressions';
import type { Trx } from '../../db/schema';
import { nextDaytime } from '../../time/daytime';
import type { Zone } from '../../time/zone';
import {
  INVOICE_SUMMARY_COLUMNS,
  showInvoiceSummary,
  type StoredInvoiceSummary,
} from '../jobs/invoice-summaries';
import { selectJobs } from '../jobs/read-jobs';
import { notify } from '../notifications/notify';
import { overdueNotification } from './invoice-notifications';
import { aboutInvoice } from './tell-party';

const BATCH = 100;
const DAYTIME = { start: 8 * 60, end: 21 * 60 };

export function nextTimeToRemind(zone: Zone, from: Date): Date {
  return nextDaytime(DAYTIME, zone, from);
}

/** A row's lock keeps other servers off it, and makes a payment wait, which then ends the alert. */
export function remindOfOverdueInvoices({ db }: Context, now: Date): Promise<void> {
  return inBatches(BATCH, () =>
    db.transaction().execute(async (trx) => {
      const overdue = await trx
        .selectFrom('invoices')
        .select(INVOICE_SUMMARY_COLUMNS)
        .where((is) => is('due', '>', is.lit(0)))
        .where('remindAt', '<=', now)
        .limit(BATCH)
        .forNoKeyUpdate()
        .skipLocked()
        .execute();
      if (overdue.length === 0) return 0;

      await trx
        .updateTable('invoices')
        .set({ remindAt: null })
        .where('id', '=', anyOf(overdue.map(({ id }) => id)))
        .execute();
      await remind(trx, overdue, now);
      return overdue.length;
    }),
  );
}

async function remind(trx: Trx, invoices: StoredInvoiceSummary[], now: Date): Promise<void> {
  const jobs = await selectJobs(trx)
    .where('jobs.id', '=', anyOf(invoices.map(({ jobId }) => jobId)))
    .execute();
  const reminders = invoices.flatMap((invoice) => {
    const job = jobs.find(({ jobId }) => jobId === invoice.jobId);
    // With nobody left to record a payment, we cannot know that it is unpaid.
    if (!job || job.tradesperson.deleted) return [];
    const summary = showInvoiceSummary(invoice, now);
    return ROLES.filter((role) => job[role].notificationsOn).map((role) =>
      aboutInvoice(job, invoice, role, overdueNotification(summary, role)),
    );
  });
  await notify(trx, reminders, now);
}
