import { TRANSITIONS } from '@tradesman/contract/rules/transitions';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { applyToAllDue } from './apply-transition';

export function expireRequests({ db }: Context, now: Date): Promise<void> {
  return applyToAllDue(
    db,
    sql`select id, tradesperson_id from bookings where status = 'requested' and slot_start <= ${now}`,
    { transition: TRANSITIONS.expire, by: null },
    now,
  );
}
