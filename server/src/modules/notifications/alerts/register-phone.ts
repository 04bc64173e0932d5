import type { notificationsApi } from '@tradesman/contract/api/notifications';
import { sql } from 'kysely';
import type { Call } from '../../../http/route';

export async function registerPhone({
  db,
  caller,
  body: { token },
}: Call<typeof notificationsApi.registerPhone>): Promise<void> {
  await db.transaction().execute(async (trx) => {
    // The token may still belong to an account that signed out of this phone while offline.
    await sql`delete from push_tokens where session_id = ${caller.sessionId} or token = ${token}`.execute(
      trx,
    );
    if (!token) return;
    await sql`
      insert into push_tokens (session_id, token)
      select id, ${token} from sessions where id = ${caller.sessionId} for key share
      on conflict do nothing`.execute(trx);
  });
}
