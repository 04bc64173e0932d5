import { HOUR, shift } from '@tradesman/contract/rules/durations';
import { LONGEST_ON_CALL } from '@tradesman/contract/rules/enquiries';
import type { Context } from '@tradesman/server/context';
import { changeDiary } from '@tradesman/server/db/change-diary';
import { anyOf } from '@tradesman/server/db/expressions';
import type { Scene } from './people';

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

/** Made-up people cannot sign in to go on call again, so this does it for them, wherever the clock stands. */
export async function keepDemoOnCall(context: Context, now: Date): Promise<void> {
  const onCallUntil = lastWholeHourOnCall(now);
  const due = await context.db
    .selectFrom('profiles')
    .innerJoin('users', 'users.id', 'profiles.userId')
    .select('userId')
    .where((is) => is.and({ email: null, deletionRequestedAt: null }))
    .where('onCallUntil', '<>', onCallUntil)
    .execute();
  const ids = due.map(({ userId }) => userId);
  if (ids.length === 0) return;
  await changeDiary({ ...context, now }, ids, (trx) =>
    trx.updateTable('profiles').set({ onCallUntil }).where('userId', '=', anyOf(ids)).execute(),
  );
}
