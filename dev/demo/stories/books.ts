import { bookingsApi } from '@tradesman/contract/api/bookings';
import { enquiriesApi } from '@tradesman/contract/api/enquiries';
import { invoicesApi, type Invoice } from '@tradesman/contract/api/invoices';
import { quotesApi } from '@tradesman/contract/api/quotes';
import { DAY } from '@tradesman/contract/rules/durations';
import { DAYS_TO_PAY } from '@tradesman/contract/rules/invoices';
import { depositOf } from '@tradesman/contract/rules/next-invoice';
import { dateOfDay, weekdayOf } from '@tradesman/server/time/zone';
import { PARIS } from '../cities';
import { priced, recordPayment, TAX_RATE, visitFrom } from '../trade-habits';
import { at, dayOf, earlier, nthOf, type Stage, type Story } from './stage';
import { addOwnJob, someDoor } from './steps';

type Work = [title: string, parts: number];

/** From January. */
// prettier-ignore
const WORK_OF_THE_MONTH: Work[] = [
  ['Replace the boiler', 3110], ['Repair burst pipes', 2480], ['Fit a bathroom', 2890], ['Fit a water softener', 1740],
  ['Plumb a new kitchen', 2260], ['Fit a walk-in shower', 2570], ['Replace the water heater', 1630], ['Fit a booster pump', 820],
  ['Replace five radiators', 2140], ['Fit a condensing boiler', 3350], ['Renew the soil pipe', 2420], ['Fit underfloor heating', 2960],
];

async function* invoiceOwnJob(stage: Stage, byDay: number, [title, parts]: Work): Story<Invoice> {
  const { plumber, clock } = stage;
  const day = [0, 6].includes(weekdayOf(byDay)) ? byDay - 2 : byDay;
  yield at(day, 18);
  const job = await addOwnJob(
    stage,
    { client: day, title, visits: [visitFrom(at(day, 13), 5)] },
    at(day - 7, 9),
  );
  await plumber.send(bookingsApi.changeStatus, {
    params: nthOf(job.bookings, 0),
    body: { status: 'completed' },
  });
  const dueDate = dateOfDay(Math.max(day + DAYS_TO_PAY, dayOf(clock.now())));
  const price = priced(PARIS.currency, [
    ['Labour, by the hour', 60, 5],
    ['Parts', parts],
  ]);
  return plumber.send(invoicesApi.issue, { params: job, body: { ...price, dueDate } });
}

/** The first day of each month in the chart. */
export function monthsToFill({ today }: Stage): number[] {
  const date = new Date(today * DAY);
  return Array.from(
    { length: 12 },
    (_, back) => Date.UTC(date.getUTCFullYear(), date.getUTCMonth() - back) / DAY,
  );
}

/** It is paid on the month's first day, so that no month is ever empty. */
export async function* takingsOfMonth(stage: Stage, firstDay: number): Story {
  const month = new Date(firstDay * DAY).getUTCMonth();
  const invoice = yield* invoiceOwnJob(stage, firstDay - 12, nthOf(WORK_OF_THE_MONTH, month));
  yield earlier(at(firstDay, 10), stage.now);
  await recordPayment(stage.plumber, invoice);
}

export async function* overdueInvoice(stage: Stage): Story {
  yield* invoiceOwnJob(stage, stage.today - 23, ['Replace the stopcock', 45]);
}

export async function* partPaidInvoice(stage: Stage): Story {
  const invoice = yield* invoiceOwnJob(stage, stage.today - 8, ['Fit two basins', 540]);
  yield at(stage.today - 2, 18);
  await recordPayment(stage.plumber, invoice, 400);
}

export async function* correctedInvoice(stage: Stage): Story {
  const { plumber, today } = stage;
  const wrong = yield* invoiceOwnJob(stage, today - 16, ['Replace a mixer tap', 130]);
  yield at(today - 15, 8);
  await plumber.send(invoicesApi.credit, { params: wrong });
  const invoice = await plumber.send(invoicesApi.issue, {
    params: { id: wrong.jobId },
    body: { ...wrong, lines: wrong.lines.slice(0, 1), note: 'The tap was under guarantee.' },
  });
  yield at(today - 10, 18);
  await recordPayment(plumber, invoice);
}

export async function* enquiryToAnswer({ plumber, neighbour, today, hoursAgo }: Stage): Story {
  yield hoursAgo(2);
  const description = 'Replace the bath with a walk-in shower. This job is made up.';
  await neighbour(today).send(enquiriesApi.send, {
    body: { ...someDoor(today), description, tradespersonIds: [plumber.id] },
  });
}

/** An accepted quote, whose deposit the customer says they have paid. */
export async function* deposit({ plumber, neighbour, today, hoursAgo }: Stage): Story {
  const customer = neighbour(today + 1);
  yield at(today - 3, 9);
  const description = 'Our water heater is twenty years old and rusting. This job is made up.';
  const { jobs } = await customer.send(enquiriesApi.send, {
    body: { ...someDoor(today + 1), description, tradespersonIds: [plumber.id] },
  });
  yield at(today - 3, 9.5);
  // The plumber's usual week leaves Friday afternoon free.
  const friday = today - weekdayOf(today) + 19;
  const quote = await plumber.send(quotesApi.send, {
    params: nthOf(jobs, 0),
    body: {
      ...priced(PARIS.currency, [
        ['Labour, by the hour', 60, 3],
        ['Heat pump water heater', 1620],
      ]),
      title: 'Fit a new water heater',
      visits: [visitFrom(at(friday, 13), 3)],
    },
  });
  yield at(today - 2, 19);
  const job = await customer.send(quotesApi.answer, { params: quote, body: { status: 'accepted' } });
  const body = { ...depositOf(job, 540, { taxRate: TAX_RATE, language: 'en' }), deposit: true };
  const invoice = await plumber.send(invoicesApi.issue, { params: job, body });
  yield hoursAgo(5);
  await customer.send(invoicesApi.sayPaid, { params: invoice });
}
