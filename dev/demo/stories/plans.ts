import { enquiriesApi } from '@tradesman/contract/api/enquiries';
import { messagesApi } from '@tradesman/contract/api/messages';
import { quotesApi } from '@tradesman/contract/api/quotes';
import { PARIS } from '../cities';
import { DADS, HOME } from '../sign-ins';
import { freeVisits, priced, type Item } from '../trade-habits';
import { nthOf, type Stage, type Story } from './stage';
import { book, request } from './steps';

// prettier-ignore
const WALL_QUOTES: { days: number; note: string; items: Item[] }[] = [
  { days: 3, note: 'We can reuse about half of the bricks.', items: [['Labour, by the day', 450, 3], ['Bricks and mortar', 1260], ['Skip', 240]] },
  { days: 2, note: 'There are two of us, and we take the rubble away.', items: [['Take down and rebuild', 3240]] },
  { days: 4, note: 'Without a new footing it will lean again.', items: [['Labour, by the day', 420, 4], ['Concrete footing', 680], ['Bricks and mortar', 1350]] },
];

export async function* quotesToCompare({ customer, nearest, today, hoursAgo }: Stage): Story {
  yield hoursAgo(30);
  const description = 'Six metres of garden wall lean and need rebuilding. This job is made up.';
  const tradespersonIds = WALL_QUOTES.map((_, nth) => nearest('mason', nth).id);
  const { jobs } = await customer.send(enquiriesApi.send, {
    body: { ...DADS, description, tradespersonIds },
  });
  for (const [nth, { days, note, items }] of WALL_QUOTES.entries()) {
    yield hoursAgo(27 - 13 * nth);
    const mason = nearest('mason', nth);
    const visits = await freeVisits(mason, { fromDay: today + 32 + 5 * nth, days, hours: 8 });
    await mason.send(quotesApi.send, {
      params: nthOf(jobs, nth),
      body: {
        ...priced(PARIS.currency, items),
        visits,
        title: 'Garden wall',
        note: `${note} This quote is made up.`,
      },
    });
  }
}

export async function* nextBooking(stage: Stage): Story {
  const { customer, plumber, today, hoursAgo } = stage;
  yield hoursAgo(22);
  const { jobId: id } = yield* book(stage, {
    customer,
    tradesperson: plumber,
    service: 2,
    door: HOME,
    day: today + 2,
  });
  yield hoursAgo(4);
  const question = await plumber.send(messagesApi.send, {
    params: { id },
    body: { text: 'Is there anywhere to leave the van?' },
  });
  yield hoursAgo(3.5);
  await customer.send(messagesApi.markRead, { params: { id }, body: { upTo: question.id } });
  await customer.send(messagesApi.send, {
    params: { id },
    body: { text: 'Yes, in the courtyard. I’ll open the gate.' },
  });
}

export async function* requestToAnswer(stage: Stage): Story {
  const { customer, plumber, today, hoursAgo } = stage;
  yield hoursAgo(0.4);
  await request(stage, { customer, tradesperson: plumber, service: 0, door: DADS, day: today + 4 });
}
