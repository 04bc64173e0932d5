import { shift } from '@tradesman/contract/rules/durations';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { idsOf } from './claim-alerts';
import { queueAlerts, SEND_ALERTS, TIME_TO_ACKNOWLEDGE } from './queue-alerts';

/** A push whose ticket or receipt was an error. */
interface Refusal {
  id: number;
  token: string | null;
  error: string | undefined;
}

export async function settleRefusals(context: Context, refusals: Refusal[]): Promise<void> {
  if (refusals.length === 0) return;
  const { db, log } = context;
  log.warn({ errors: [...new Set(refusals.map(({ error }) => error))] }, 'Expo could not deliver a push');

  const deadTokens = refusals
    .filter(({ error }) => error === 'DeviceNotRegistered')
    .map(({ token }) => token);
  await sql`delete from push_tokens where token = any(${deadTokens})`.execute(db);

  // Without a ticket, these are sent again in the minute job's next round.
  const tooFrequent = refusals.filter(({ error }) => error === 'MessageRateExceeded');
  await sql`update alerts set ticket_id = null, claimed_until = null where id = any(${idsOf(tooFrequent)})`.execute(
    db,
  );

  const undeliverable = refusals.filter((refusal) => !tooFrequent.includes(refusal));
  await mailInstead(context, undeliverable);
}

/** Gives these pushes up, and mails each notification that no other device has had or may still get. */
export async function mailInstead({ db, clock }: Context, pushes: { id: number }[]): Promise<void> {
  if (pushes.length === 0) return;
  const ids = idsOf(pushes);
  await sql`
    with given_up as (
      delete from alerts where id = any(${ids}) returning notification_id
    ), added as (
      insert into alerts (notification_id, due_at)
      select n.id, ${shift(clock.now(), TIME_TO_ACKNOWLEDGE)}::timestamptz from notifications n
      where n.id in (select notification_id from given_up) and not n.alerted
        and not exists (select from alerts where notification_id = n.id and id <> all(${ids}))
      returning id
    )
    select ${queueAlerts(SEND_ALERTS, sql`added`)}`.execute(db);
}
