import { ROLES } from '@tradesman/contract/rules/roles';
import { inBatches } from '../../background/in-batches';
import type { Context } from '../../context';
import { anyOf } from '../../db/expressions';
import type { Trx } from '../../db/schema';
import { nextDaytime } from '../../time/daytime';
import { zoneNamed } from '../../time/zone';
import {
  INVOICE_SUMMARY_COLUMNS,
  showInvoiceSummary,
  type StoredInvoiceSummary,
} from '../jobs/invoice-summaries';
import { selectJobs } from '../jobs/read-jobs';
import { notify } from '../notifications/notify';
import { zoneNameOf } from '../people/tradespeople/zone-of';
import { overdueNotification } from './invoice-notifications';
import { aboutInvoice } from './tell-party';

const BATCH = 100;
export const HOURS_TO_REMIND = { start: 8 * 60, end: 21 * 60 };

/** A row's lock keeps other servers off it, and makes a payment wait, which then ends the alert. */
export function remindOfOverdueInvoices({ db }: Context, now: Date): Promise<void> {
  return inBatches(BATCH, () =>
    db.transaction().execute(async (trx) => {
      const overdue = await trx
        .selectFrom('invoices')
        .select(INVOICE_SUMMARY_COLUMNS)
        .select((eb) => zoneNameOf(eb.ref('invoices.tradespersonId')).as('timezone'))
        .where((is) => is('due', '>', is.lit(0)))
        .where('remindAt', '<=', now)
        .limit(BATCH)
        .forNoKeyUpdate()
        .skipLocked()
        .execute();

      for (const timezone of new Set(overdue.map((invoice) => invoice.timezone))) {
        const invoices = overdue.filter((invoice) => invoice.timezone === timezone);
        const next = nextDaytime(HOURS_TO_REMIND, zoneNamed(timezone), now);
        const isNight = next > now;
        await trx
          .updateTable('invoices')
          .set({ remindAt: isNight ? next : null })
          .where('id', '=', anyOf(invoices.map(({ id }) => id)))
          .execute();
        if (!isNight) await remind(trx, invoices, now);
      }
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
