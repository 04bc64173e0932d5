import { randomUUID } from 'node:crypto';
import { MINUTE } from '@tradesman/contract/rules/durations';
import type { Trx } from '@tradesman/server/db/schema';
import { addOwnVisits } from '@tradesman/server/modules/jobs/own-jobs/own-visits';
import { selectJobs } from '@tradesman/server/modules/jobs/read-jobs';
import { somewhereNear } from './cities';
import { startOf } from './jobs';
import type { DemoTradesperson, Scene } from './people';

// Each visit is its weekday from today and its hour. They keep clear of the demo's bookings by customers.
// prettier-ignore
const OWN_JOBS = [
  { name: 'Mme Patel', title: 'Refit the shower room', street: 'Avenue Saint-Exemple', minutes: 180, visits: [[2, 14], [3, 9]] },
  { name: 'Café Exemple', title: 'Descale the water heater', street: 'Rue Exemple', minutes: 60, visits: [[4, 9]] },
  { name: 'M. Okoro', title: 'Fit an outside tap', street: 'Impasse du Modèle', minutes: 90, visits: [[4, 10.5]] },
  { name: 'Mme Lefort', title: 'Bleed the radiators', street: 'Allée Fictive', minutes: 60, visits: [[5, 14]] },
] as const;

/** Clients without an account, each with a job taken by phone. The tradesperson must have been stored. */
export async function addOwnJobs(trx: Trx, scene: Scene, tradesperson: DemoTradesperson): Promise<void> {
  const { city, now } = scene;
  const theirs = { tradespersonId: tradesperson.id, createdAt: now };
  for (const [nth, { name, title, street, minutes, visits }] of OWN_JOBS.entries()) {
    const [clientId, jobId] = [randomUUID(), randomUUID()];
    const addressLine = `${4 + nth} ${street}, ${city.name}`;
    const phone = city.phone.slice(0, -1) + nth;
    await trx
      .insertInto('clients')
      .values({ ...theirs, id: clientId, name, phone, addressLine, note: 'This client is made up.' })
      .execute();
    await trx
      .insertInto('jobs')
      .values({
        ...theirs,
        ...somewhereNear(city, tradesperson.base, 4),
        id: jobId,
        clientId,
        serviceName: title,
        description: 'A made-up job, taken by phone.',
        addressLine,
        currency: city.currency,
        trades: [tradesperson.trade],
        timezone: city.timezone,
      })
      .execute();
    const times = visits.map(([inWeekdays, hour]) => {
      const start = startOf(scene, { inWeekdays, hour });
      return { start: new Date(start).toISOString(), end: new Date(start + minutes * MINUTE).toISOString() };
    });
    await addOwnVisits(
      trx,
      await selectJobs(trx).where('id', '=', jobId).executeTakeFirstOrThrow(),
      times,
      now,
    );
  }
}
