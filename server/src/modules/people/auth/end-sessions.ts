import { shift } from '@tradesman/contract/rules/durations';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import type { Db } from '../../../db/schema';
import { SESSION_IDLE_LIMIT } from '../../../http/access';

/** Signs every device out, or all but one. Their streams and push tokens go with them. */
export async function endSessions(
  db: Db,
  userId: string,
  keptSessionId: string | null = null,
): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', keptSessionId)
    .execute();
}

/** An idle token is refused in any case. Removing it also stops alerts to its device. */
export async function endIdleSessions({ db }: Context, now: Date): Promise<void> {
  await sql`
    delete from sessions where id = any(array(
      select id from sessions where last_used_at <= ${shift(now, -SESSION_IDLE_LIMIT)}
      order by last_used_at limit 2000 for update skip locked))`.execute(db);
}
