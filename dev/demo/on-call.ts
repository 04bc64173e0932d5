import { HOUR, shift } from '@tradesman/contract/rules/durations';
import { LONGEST_ON_CALL } from '@tradesman/contract/rules/enquiries';
import { lockDiaries } from '@tradesman/server/db/change-diary';
import { anyOf } from '@tradesman/server/db/expressions';
import type { Trx } from '@tradesman/server/db/schema';
import { refreshListings } from '@tradesman/server/modules/search/refresh-listings';
import { madeUpPeople, type Scene } from './people';

const lastWholeHourOnCall = (now: Date): Date => shift(now, LONGEST_ON_CALL - (now.getTime() % HOUR));

/** Gives a tradesperson their usual rates, and dearer ones for urgent calls. `step` varies both. */
export function putOnCall({ rows, city, now }: Scene, tradespersonId: string, step: number): void {
  const [calloutFee, hourlyRate] = [25 + 5 * (step % 4), 50 - 5 * (step % 3)];
  rows.profiles = rows.profiles.map((profile) =>
    profile.userId === tradespersonId
      ? {
          ...profile,
          calloutFee,
          hourlyRate,
          ratesCurrency: city.currency,
          onCallUntil: lastWholeHourOnCall(now),
          onCallRates: { calloutFee: calloutFee + 20, hourlyRate: hourlyRate + 10, currency: city.currency },
        }
      : profile,
  );
}

/** Puts them on call again, wherever the clock stands. The plumber drops out once the developer has chosen otherwise. */
export async function keepOnCall(trx: Trx, plumberId: string, now: Date): Promise<void> {
  const onCallUntil = lastWholeHourOnCall(now);
  const theDemosEnding = trx
    .selectFrom('profiles')
    .select('onCallUntil')
    .where('userId', 'in', madeUpPeople(trx));
  const due = await trx
    .selectFrom('profiles')
    .select('userId')
    .where((is) => is('userId', 'in', madeUpPeople(trx)).or('userId', '=', plumberId))
    .where('onCallUntil', 'in', theDemosEnding)
    .where('onCallUntil', '<>', onCallUntil)
    .execute();
  const ids = due.map(({ userId }) => userId);
  if (ids.length === 0) return;
  await lockDiaries(trx, ids);
  await trx.updateTable('profiles').set({ onCallUntil }).where('userId', '=', anyOf(ids)).execute();
  await refreshListings(trx, ids, now);
}
