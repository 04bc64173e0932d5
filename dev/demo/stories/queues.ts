import { messagesApi } from '@tradesman/contract/api/messages';
import { problemsApi } from '@tradesman/contract/api/problems';
import { reportsApi } from '@tradesman/contract/api/reports';
import { searchApi } from '@tradesman/contract/api/search';
import { at, type Stage, type Story } from './stage';
import { book, someDoor, work } from './steps';

const LYON = { lat: 45.7485, lon: 4.8467 };
const LEEDS = { lat: 53.7965, lon: -1.5478 };

/** Two made-up people fall out, which gives the operator a problem and a reported message. */
export async function* quarrel(stage: Stage): Story {
  const { today, hoursAgo } = stage;
  const [customer, tradesperson] = [stage.neighbour(today + 2), stage.nearest('painter', 5)];
  yield at(today - 14, 12);
  const wish = { customer, tradesperson, service: 1, door: someDoor(today + 2), day: today - 12, hour: 13 };
  const booking = yield* book(stage, wish);
  yield* work(tradesperson, booking);

  yield at(today - 5, 9);
  const description = 'The stain has come back through the new paint. This problem is made up.';
  const problem = await customer.send(problemsApi.raise, { body: { bookingId: booking.id, description } });
  yield at(today - 2, 17);
  const text = 'I will come back once you have left me five stars.';
  const message = await tradesperson.send(messagesApi.send, {
    params: { id: booking.jobId },
    body: { text },
  });
  yield hoursAgo(6);
  await customer.send(problemsApi.change, { params: problem, body: { status: 'referred' } });
  await customer.send(reportsApi.create, {
    body: { kind: 'message', targetId: message.id, reason: 'fraud', note: 'This report is made up.' },
  });
}

export async function* unmetSearches({ neighbour, hoursAgo }: Stage): Story {
  yield hoursAgo(8);
  for (const trade of ['plumber', 'plumber', 'plumber', 'locksmith'] as const)
    await neighbour(0).send(searchApi.countUnmet, { body: { ...LYON, trade } });
  await neighbour(0).send(searchApi.countUnmet, { body: { ...LEEDS, trade: 'electrician' } });
}
