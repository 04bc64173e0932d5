import type { OutgoingHttpHeaders } from 'node:http';
import { finished } from 'node:stream';
import type { notificationsApi } from '@tradesman/contract/api/notifications';
import { ApiError } from '../../http/api-error';
import type { Call } from '../../http/route';
import { clearChannel, recordChannel } from './channels';

export async function openStream({
  db,
  streams,
  caller,
  reply,
}: Call<typeof notificationsApi.stream>): Promise<void> {
  const { sessionId } = caller;
  const channel = await recordChannel(db, sessionId);
  if (!channel) throw new ApiError('unauthenticated');
  const response = reply.raw;
  finished(response, () => void clearChannel(db, channel));
  if (!streams.listening) throw new ApiError('unavailable');

  // The second header stops nginx from holding events back.
  reply
    .headers({ 'content-type': 'text/event-stream', 'x-accel-buffering': 'no', connection: 'close' })
    .hijack();
  if (response.destroyed) return;
  response.writeHead(200, reply.getHeaders() as OutgoingHttpHeaders).write(':\n\n');
  streams.add(caller.id, { sessionId, response });
}
