import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { createExpoPush } from '@tradesman/server/adapters/expo-push';
import { Pool } from 'undici';

interface Phone {
  token: string;
  project: string;
  received: any[];
  ticketError?: string;
  receiptError?: string;
}

const refusal = (status: number, code: string) => [status, { errors: [{ code, message: code }] }] as const;

/**
 * Expo's push API on loopback, as its documentation describes it, and the real SDK connected to it.
 * It shows how we take success, refusal and failure, and not that Expo's own servers accept our calls.
 */
export async function startExpoPushService() {
  const phones = new Map<string, Phone>();
  const receipts = new Map<string, object>();
  const state = { down: false, receiptsReady: true, accessToken: 'secret', receiptsAskedFor: [] as string[] };

  function send(messages: any[]) {
    if (messages.length > 100) return refusal(400, 'PUSH_TOO_MANY_NOTIFICATIONS');
    const projects = new Set(messages.map(({ to }) => phones.get(to)!.project));
    if (projects.size > 1) return refusal(400, 'PUSH_TOO_MANY_EXPERIENCE_IDS');
    return [200, { data: messages.map(ticketFor) }] as const;
  }

  function ticketFor(message: any) {
    const phone = phones.get(message.to)!;
    const failure = (error: string) => ({
      status: 'error',
      message: `"${phone.token}" failed`,
      details: { error },
    });
    if (phone.ticketError) return failure(phone.ticketError);
    const id = randomUUID();
    const error = Buffer.byteLength(JSON.stringify(message)) > 4096 ? 'MessageTooBig' : phone.receiptError;
    receipts.set(id, error ? failure(error) : { status: 'ok' });
    if (!error) phone.received.push({ ...message, ticketId: id });
    return { status: 'ok', id };
  }

  function getReceipts({ ids }: { ids: string[] }) {
    if (ids.length > 1000) return refusal(400, 'PUSH_TOO_MANY_RECEIPTS');
    state.receiptsAskedFor.push(...ids);
    const ready = state.receiptsReady ? ids : [];
    return [200, { data: Object.fromEntries(ready.map((id) => [id, receipts.get(id)])) }] as const;
  }

  function answer(path: string, authorization: string | undefined, body: any) {
    if (state.down) return refusal(503, 'INTERNAL_SERVER_ERROR');
    if (authorization !== `Bearer ${state.accessToken}`) return refusal(401, 'UNAUTHORIZED');
    return { '/--/api/v2/push/send': send, '/--/api/v2/push/getReceipts': getReceipts }[path]!(body);
  }

  const http = createServer(async (request, response) => {
    const body = await json(request.headers['content-encoding'] ? request.pipe(createGunzip()) : request);
    const [status, reply] = answer(request.url!, request.headers.authorization, body);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(reply));
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  // A pool connects to its own origin alone, whichever host the SDK names.
  const connections = new Pool(`http://127.0.0.1:${(http.address() as any).port}`);

  return Object.assign(state, {
    push: createExpoPush(state.accessToken, connections),
    /** A new phone, registered with our server as the device that `person` is signed in on. */
    async phoneOf(person: { put: Function }, traits: Partial<Phone> = {}) {
      const phone: Phone = {
        token: `ExponentPushToken[${randomUUID()}]`,
        project: 'ours',
        received: [],
        ...traits,
      };
      phones.set(phone.token, phone);
      await person.put('/me/push-token', { token: phone.token });
      return phone;
    },
    async stop() {
      await connections.destroy();
      http.close();
    },
  });
}
