import type { JobFacts } from '@tradesman/contract/api/bookings';
import type { Invoice, invoicesApi } from '@tradesman/contract/api/invoices';
import { DAYS_TO_PAY, MOST_DAYS_TO_PAY } from '@tradesman/contract/rules/invoices';
import { totalsOf } from '@tradesman/contract/rules/totals';
import type { Translated } from '@tradesman/contract/text/language';
import type { Selectable } from 'kysely';
import type { Tables, Trx } from '../../db/schema';
import { invalidField, notFound } from '../../http/api-error';
import { lockCaller } from '../../http/lock-caller';
import type { Call } from '../../http/route';
import { dateOfDay, dayOfDate, type Zone } from '../../time/zone';
import { loadJob, type LoadedJob } from '../jobs/load-jobs';
import { showJob } from '../jobs/show-job';
import { readZone } from '../people/tradespeople/zone-of';
import { changeBooks } from './change-books';
import { issuedNotification } from './invoice-notifications';
import { takeNumber } from './numbering';
import { hasAnyWayToPay } from './read-business';
import { readInvoice } from './read-invoices';
import { nextTimeToRemind } from './remind-of-overdue';
import { requireInvoiceable, takeRoom } from './room-for-invoices';
import { takeOverPayments } from './take-over-payments';
import { tell } from './tell-party';

type IssueCall = Call<typeof invoicesApi.issue>;
type Row = Selectable<Tables['invoices']>;
type Dates = Pick<Row, 'issuedOn' | 'dueDate' | 'overdueAt' | 'remindAt'>;
type Parties = Pick<Row, 'seller' | 'sellerName' | 'waysToPay' | 'clientName' | 'clientAddress'>;

const DUE_OUT_OF_RANGE: Translated = {
  en: 'Choose a due date from today to a year ahead.',
  fr: 'Choisissez une échéance entre aujourd’hui et dans un an.',
};

export async function issueInvoice(call: IssueCall): Promise<Invoice> {
  const { db, caller, params, newId, now } = call;
  const parties = await db
    .selectFrom('jobs')
    .leftJoin('clients', 'clients.id', 'clientId')
    .select(['jobs.tradespersonId', 'userId'])
    .where((is) => is.and({ 'jobs.id': params.id, 'jobs.tradespersonId': caller.id }))
    .executeTakeFirstOrThrow(notFound);

  return changeBooks(db, parties, async (trx) => {
    await lockCaller(trx, caller);
    const job = await loadJob(trx, params.id, now);
    if (job.invoices.some(({ id }) => id === newId)) return readInvoice(trx, newId, caller.id, now);
    await requireInvoiceable(trx, job, parties.userId);
    await addInvoice(trx, job, call);
    const invoice = await readInvoice(trx, newId, caller.id, now);
    await tell(trx, 'customer', invoice, issuedNotification(invoice), now);
    return invoice;
  });
}

async function addInvoice(trx: Trx, job: LoadedJob, { caller, body, newId, now }: IssueCall): Promise<void> {
  const { taxes, ...totals } = totalsOf(body);
  const deposit = body.deposit ?? false;
  const zone = await readZone(trx, caller.id);
  const visits = visitsBilled(job, deposit);
  const invoice = {
    ...totals,
    ...datesOf(body.dueDate, zone, now),
    ...(await copyParties(trx, job, now)),
    id: newId,
    jobId: job.jobId,
    clientId: job.clientId,
    customerId: job.customer.id,
    tradespersonId: caller.id,
    kind: 'invoice' as const,
    number: await takeNumber(trx, caller.id, 'invoice'),
    deposit,
    visitIds: visits.map(({ id }) => id),
    workedOn: deposit ? null : lastDayOf(visits, zone, now),
    whileFrozen: job.frozen,
    language: body.language ?? job.tradesperson.language,
    title: job.serviceName,
    note: body.note?.trim() || null,
    currency: body.currency,
    pricesIncludeTax: body.pricesIncludeTax,
    lines: JSON.stringify(body.lines),
    taxes: JSON.stringify(taxes),
    createdAt: now,
    updatedAt: now,
  };
  await takeRoom(trx, caller.id, Buffer.byteLength(JSON.stringify(invoice)));
  await trx.insertInto('invoices').values(invoice).execute();
  if (body.keepPayments) await takeOverPayments(trx, invoice);
}

function datesOf(dueDate: string | null | undefined, zone: Zone, now: Date): Dates {
  const today = zone.dayOf(now.getTime());
  const dueDay = dueDate ? dayOfDate(dueDate) : today + DAYS_TO_PAY;
  if (dueDay < today || dueDay > today + MOST_DAYS_TO_PAY) throw invalidField('dueDate', DUE_OUT_OF_RANGE);
  const overdueAt = new Date(zone.startOf(dueDay + 1));
  return {
    issuedOn: dateOfDay(today),
    dueDate: dateOfDay(dueDay),
    overdueAt,
    remindAt: nextTimeToRemind(zone, overdueAt),
  };
}

/** Of the client, it takes only what the tradesperson can see at this moment. */
async function copyParties(trx: Trx, job: LoadedJob, now: Date): Promise<Parties> {
  const shown = showJob(job, job.bookings, 'tradesperson', now);
  const business = await trx
    .selectFrom('businesses')
    .select(['seller', 'waysToPay'])
    .where('userId', '=', job.tradesperson.id)
    .executeTakeFirst();
  return {
    seller: business?.seller ?? null,
    sellerName: business?.seller?.legalName ?? shown.tradesperson.displayName,
    waysToPay: hasAnyWayToPay(business?.waysToPay) ? business.waysToPay : null,
    clientName: shown.customer.displayName,
    clientAddress: addressOnPaper(shown),
  };
}

export function addressOnPaper({ flat, addressLine, area }: JobFacts): string | null {
  return addressLine ? [flat, addressLine].filter(Boolean).join(', ') : area;
}

/** A deposit asked for during a visit is not yet the bill for it. */
function visitsBilled({ bookings }: LoadedJob, deposit: boolean): LoadedJob['bookings'] {
  return bookings.filter(({ status }) => status === 'completed' || (status === 'in_progress' && !deposit));
}

/** A visit may have been made ahead of its slot. */
function lastDayOf(visits: LoadedJob['bookings'], zone: Zone, now: Date): string | null {
  const starts = visits.map(({ slotStart }) => Math.min(slotStart.getTime(), now.getTime()));
  return starts.length > 0 ? zone.dateAt(new Date(Math.max(...starts))) : null;
}
