import type { notificationsApi, PushMessage } from '@tradesman/contract/api/notifications';
import { SECOND } from '@tradesman/contract/rules/durations';
import { HEARTBEAT_SECONDS } from '@tradesman/contract/rules/heartbeat';
import { createParser } from 'eventsource-parser';
import type { CreatePushChannel, PushConnection } from './push-channel';

// Spelt out, since the endpoint itself would bring its schemas into the web app's entry.
const STREAM_PATH: typeof notificationsApi.stream.path = '/notifications/stream';

// A dead connection looks like a quiet one, until two heartbeats are missed.
const SILENCE_LIMIT = 2.5 * HEARTBEAT_SECONDS * SECOND;
const FIRST_PAUSE = SECOND;
const LONGEST_PAUSE = 15 * SECOND;

interface Listeners {
  message: Set<(message: PushMessage) => void>;
  gap: Set<() => void>;
}

export const createEventStreamChannel: CreatePushChannel = (connection) => {
  const listeners: Listeners = { message: new Set(), gap: new Set() };
  return {
    register: () => keepOpen(connection, listeners),
    onMessage: (listener) => void listeners.message.add(listener),
    onGap: (listener) => void listeners.gap.add(listener),
  };
};

function keepOpen({ serverUrl, network, token }: PushConnection, listeners: Listeners): () => void {
  let wanted = true;
  let pause = FIRST_PAUSE;
  let attempt: AbortController;
  // Ends a silent attempt, or starts the next one.
  let timer: ReturnType<typeof setTimeout>;

  function setTimer(action: () => unknown, delay: number): void {
    clearTimeout(timer);
    if (wanted) timer = setTimeout(action, delay);
  }
  const awaitHeartbeat = (): void => setTimer(() => attempt.abort(), SILENCE_LIMIT);

  async function listen(): Promise<void> {
    awaitHeartbeat();
    const { ok, status, body } = await network.fetch(serverUrl + STREAM_PATH, {
      headers: { accept: 'text/event-stream', authorization: `Bearer ${token}` },
      signal: attempt.signal,
    });
    // After a 401, the refetch is refused too, and that signs the device out.
    if (ok || status === 401) listeners.gap.forEach((listener) => listener());
    if (!ok || !body) return;
    pause = FIRST_PAUSE;

    const reader = body.getReader();
    const decoder = new TextDecoder();
    const parser = createParser({
      onEvent: ({ data }) =>
        listeners.message.forEach((listener) => listener(JSON.parse(data) as PushMessage)),
    });
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      awaitHeartbeat();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  }

  async function connect(): Promise<void> {
    attempt = new AbortController();
    await listen().catch(() => {});
    attempt.abort();
    // At random, so that a restarted server's devices do not all return at once.
    setTimer(connect, pause * (0.5 + Math.random()));
    pause = Math.min(2 * pause, LONGEST_PAUSE);
  }

  void connect();
  return () => {
    wanted = false;
    clearTimeout(timer);
    attempt.abort();
  };
}
