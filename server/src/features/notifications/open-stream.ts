import type { OutgoingHttpHeaders } from 'node:http';
import type { notificationsApi } from '@tradesman/contract/api/notifications';
import { ApiError } from '../../http/api-error';
import type { Call } from '../../http/route';

export async function openStream({
  streams,
  caller,
  reply,
}: Call<typeof notificationsApi.stream>): Promise<void> {
  if (!streams.listening) throw new ApiError('unavailable');
  // The second header stops nginx from holding events back.
  reply
    .headers({ 'content-type': 'text/event-stream', 'x-accel-buffering': 'no', connection: 'close' })
    .hijack();
  const response = reply.raw;
  if (response.destroyed) return;
  response.writeHead(200, reply.getHeaders() as OutgoingHttpHeaders).write(':\n\n');
  streams.add(caller.id, { sessionId: caller.sessionId, response });
}
