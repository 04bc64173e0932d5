import type { Role } from '@tradesman/contract/rules/roles';
import { otherParty } from '@tradesman/contract/rules/transitions';
import type { Language } from '@tradesman/contract/text/language';
import type { SelectQueryBuilder } from 'kysely';
import type { Attachment } from '../../adapters/mailer';
import { enqueue, type Task } from '../../background/queue';
import type { Db, Tables } from '../../db/schema';
import { sayWhen } from '../../time/say-when';
import { invoicePaper } from '../billing/papers/invoice-paper';
import { print } from '../billing/papers/print';
import { readInvoice } from '../billing/read-invoices';
import { PARTY_COLUMN } from '../jobs/read-jobs';
import { sendMail } from '../notifications/send-mail';
import { purgeTime } from './purge-due-accounts';
import { PURGE_WORDING } from './purge-notifications';

export interface InvoicesToMail {
  leaver: { id: string; role: Role };
  userId: string;
  afterSeq: number;
}

interface NamingInvoice {
  id: string;
  seq: number;
  jobId: string;
  timezone: string;
  /** What it calls the leaver. */
  name: string | null;
  /** The other party, and their language. */
  userId: string;
  language: Language;
}

// About half a megabyte, and under 5 if each is as long as can be.
const INVOICES_PER_MAIL = 25;

/** Those that another account keeps. A customer is found by their client records, which own jobs have too. */
export function selectInvoicesNaming(
  db: Db,
  { id, role }: InvoicesToMail['leaver'],
): SelectQueryBuilder<Tables, 'invoices' | 'jobs' | 'users', NamingInvoice> {
  const invoices = db
    .selectFrom('invoices')
    .innerJoin('jobs', 'jobs.id', 'invoices.jobId')
    .innerJoin('users', 'users.id', `invoices.${PARTY_COLUMN[otherParty(role)]}`)
    .select(['invoices.id', 'invoices.seq', 'jobId', 'timezone'])
    .select(['users.id as userId', 'users.language']);
  const records = db.selectFrom('clients').select('clients.id').where('userId', '=', id);
  return role === 'customer'
    ? invoices.select('clientName as name').where('invoices.clientId', 'in', records)
    : invoices.select('sellerName as name').where('invoices.tradespersonId', '=', id);
}

/** Sends someone the invoices that a purge is about to empty. Once it is due, there is nothing left to send. */
export const mailInvoices: Task<InvoicesToMail> = {
  name: 'mail_invoices',
  lane: 'slow',
  async run(context, { leaver, userId, afterSeq }) {
    const { db, clock } = context;
    const { deletionRequestedAt } = await db
      .selectFrom('users')
      .select('deletionRequestedAt')
      .where('id', '=', leaver.id)
      .executeTakeFirstOrThrow();
    const purgeAt = deletionRequestedAt && purgeTime(deletionRequestedAt);
    const invoices = await selectInvoicesNaming(db, leaver)
      .where('users.id', '=', userId)
      .where('invoices.seq', '>', afterSeq)
      .orderBy('invoices.seq')
      .limit(INVOICES_PER_MAIL + 1)
      .execute();
    const hasMore = invoices.splice(INVOICES_PER_MAIL).length > 0;
    const last = invoices.at(-1);
    if (!last || !purgeAt || purgeAt <= clock.now()) return;

    const files: Attachment[] = [];
    async function attach(): Promise<Attachment[]> {
      for (const { id } of invoices)
        files.push(await print(invoicePaper(await readInvoice(db, id, userId, clock.now())), leaver.id));
      return files;
    }

    const words = PURGE_WORDING[last.language];
    const someone = words.someone[leaver.role];
    const erasure = words.invoices(sayWhen(purgeAt, last.timezone, last.language));
    const attached = hasMore ? `${words.attached} ${words.moreFollow}` : words.attached;
    await sendMail(context, 'account', { userId }, () => ({
      subject: words.hasLeft(someone),
      text: `${words.hasLeft(someone)}. ${erasure}\n\n${words.download}`,
      fullText: `${words.hasLeft(last.name ?? someone)}. ${erasure}\n\n${attached}`,
      attach,
    }));
    if (hasMore && files.length > 0) await enqueue(db, mailInvoices, { leaver, userId, afterSeq: last.seq });
  },
};
