import { randomUUID } from 'node:crypto';
import type { OutgoingHttpHeaders } from 'node:http';
import { finished } from 'node:stream';
import type { notificationsApi } from '@tradesman/contract/api/notifications';
import { sql } from 'kysely';
import { ApiError } from '../../http/api-error';
import type { Call } from '../../http/route';

export async function openStream({
  db,
  streams,
  caller,
  reply,
}: Call<typeof notificationsApi.stream>): Promise<void> {
  const { sessionId } = caller;
  const channelId = randomUUID();
  const { numAffectedRows } = await sql`
    insert into channels (session_id, id)
    select id, ${channelId} from sessions where id = ${sessionId} for key share
    on conflict (session_id) do update set id = excluded.id`.execute(db);
  if (!numAffectedRows) throw new ApiError('unauthenticated');
  if (!streams.listening) throw new ApiError('unavailable');

  const response = reply.raw;
  finished(response, () => {
    // When the server drops every stream at once, the devices are about to reconnect and replace their channels.
    // A channel left behind costs no more than a minute's wait for its alerts.
    if (!streams.listening) return;
    sql`delete from channels where session_id = ${sessionId} and id = ${channelId}`
      .execute(db)
      .catch(() => {});
  });

  // The second header stops nginx from holding events back.
  reply
    .headers({ 'content-type': 'text/event-stream', 'x-accel-buffering': 'no', connection: 'close' })
    .hijack();
  if (response.destroyed) return;
  response.writeHead(200, reply.getHeaders() as OutgoingHttpHeaders).write(':\n\n');
  streams.add(caller.id, { sessionId, response });
}
