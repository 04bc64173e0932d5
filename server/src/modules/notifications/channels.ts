import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Db, Tables } from '../../db/schema';

type Channel = Tables['channels'];

/** Replaces the device's earlier channel. It gives nothing if the device has just been signed out. */
export async function recordChannel(db: Db, sessionId: string): Promise<Channel | undefined> {
  const { rows } = await sql<Channel>`
    insert into channels (session_id, id)
    select id, ${randomUUID()} from sessions where id = ${sessionId} for key share
    on conflict (session_id) do update set id = excluded.id
    returning *`.execute(db);
  return rows[0];
}

const waitingToBeCleared = new WeakMap<Db, Channel[]>();

/** One statement at a time, so that thousands of streams ending together leave the pool free for requests. */
export async function clearChannel(db: Db, channel: Channel): Promise<void> {
  if (waitingToBeCleared.get(db)?.push(channel)) return;
  const waiting = [channel];
  waitingToBeCleared.set(db, waiting);
  while (waiting.length > 0) {
    await sql`
      delete from channels
      using json_to_recordset(${JSON.stringify(waiting.splice(0))}) as closed ("sessionId" uuid, id uuid)
      where channels.session_id = closed."sessionId" and channels.id = closed.id`
      .execute(db)
      // A channel left behind costs no more than a minute's wait for its alerts.
      .catch(() => {});
  }
  waitingToBeCleared.delete(db);
}
