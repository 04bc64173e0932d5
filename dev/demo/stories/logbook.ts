import { invoicesApi } from '@tradesman/contract/api/invoices';
import { photosApi } from '@tradesman/contract/api/photos';
import { workRecordsApi } from '@tradesman/contract/api/work-records';
import type { Trade } from '@tradesman/contract/rules/trades';
import { drawPhoto, type Photo } from '../drawings';
import { DADS, HOME } from '../sign-ins';
import { priced, recordPayment, type Item } from '../trade-habits';
import { at, type Stage, type Story } from './stage';
import { book, review, work, type Door } from './steps';

interface PastJob {
  daysAgo: number;
  /** Without one, it falls to the plumber whom you sign in as. */
  trade?: Trade;
  service: number;
  door: Door;
  note: string;
  parts?: Item[];
  photos?: Photo[];
  dueAgainMonths?: number;
}

// prettier-ignore
const LOGBOOK: PastJob[] = [
  { daysAgo: 740, trade: 'electrician', service: 2, door: HOME, note: 'The wiring is sound. The main switch is above the front door.', dueAgainMonths: 36 },
  { daysAgo: 560, trade: 'locksmith', service: 1, door: DADS, note: 'New cylinder with three keys. Keep the card to have more cut.', parts: [['Cylinder', 68]] },
  { daysAgo: 420, trade: 'painter', service: 2, door: HOME, note: 'Two coats of sage green, matt. The rest of the tin is in the cellar.', parts: [['Paint, by the litre', 19, 5]], photos: ['bareRoom', 'paintedRoom'] },
  { daysAgo: 356, trade: 'plumber', service: 1, door: DADS, note: 'Burner cleaned. Keep the pressure between 1 and 1.5 bar.', photos: ['boiler'], dueAgainMonths: 12 },
  { daysAgo: 190, trade: 'carpenter', service: 1, door: HOME, note: 'Each shelf takes 25 kg. Oil them once a year.', parts: [['Oak shelf', 42, 4]] },
  { daysAgo: 75, trade: 'electrician', service: 1, door: DADS, note: 'The old fuse box had scorched, so I replaced it. The oven is on circuit 7.', parts: [['Ten-way fuse box', 420]], photos: ['fuseBox'] },
];

export const logbook = (stage: Stage): Story[] => LOGBOOK.map((job) => pastJob(stage, job));

/** Too recent to have been paid or reviewed. */
export function jobToPayFor(stage: Stage): Story {
  return pastJob(stage, {
    daysAgo: 4,
    service: 0,
    door: HOME,
    note: 'The trap had cracked, so I fitted a new one. The stopcock is behind the washing machine.',
    parts: [['Sink trap', 18]],
    photos: ['oldTrap', 'newTrap'],
  });
}

async function* pastJob(stage: Stage, job: PastJob): Story {
  const { customer, today } = stage;
  const { trade, parts = [], photos = [] } = job;
  const tradesperson = trade ? stage.nearest(trade) : stage.plumber;
  const day = today - job.daysAgo;
  yield at(day - 1, 19);
  const booking = yield* book(stage, { ...job, customer, tradesperson, day, hour: 13 });
  yield* work(tradesperson, booking);

  const params = { id: booking.jobId };
  const photoUrls = [];
  for (const photo of photos)
    photoUrls.push((await tradesperson.send(photosApi.upload, { body: await drawPhoto(photo) })).url);
  await tradesperson.send(workRecordsApi.save, { params, body: { ...job, photoUrls } });
  const body = priced(booking.currency, [[booking.serviceName, booking.priceFrom ?? 0], ...parts]);
  const invoice = await tradesperson.send(invoicesApi.issue, { params, body });

  yield at(day + 8, 18);
  await recordPayment(tradesperson, invoice);
  await review(customer, booking);
}
