import type { ServerResponse } from 'node:http';
import type { PushMessage } from '@tradesman/contract/api/notifications';
import { MINUTE, SECOND } from '@tradesman/contract/rules/durations';
import { HEARTBEAT_SECONDS } from '@tradesman/contract/rules/heartbeat';
import type { Logger } from 'pino';
import { listen } from './listener';

export const LIVE_CHANNEL = 'live';

/** What servers tell each other through PostgreSQL. It must stay under NOTIFY's 8,000 bytes. */
export type LiveEvent = { userId: string } & ({ message: PushMessage } | { endedSessionId: string });

interface Stream {
  sessionId: string;
  response: ServerResponse;
}

const MAX_STREAMS_PER_USER = 20;
const MAX_UNREAD_BYTES = 64 * 1024;

/** The event streams open on this server. A message only says what to read again, so closing a stream is always safe. */
export class Streams {
  readonly #byUser = new Map<string, Set<Stream>>();
  /** News of a sign-out comes on its own connection, so it can overtake a stream that is still opening. */
  readonly #justEnded = new Set<string>();
  readonly #stop = new AbortController();
  readonly #heartbeat = setInterval(
    () => this.#each((stream) => write(stream, ':\n\n')),
    HEARTBEAT_SECONDS * SECOND,
  );
  #listening = false;

  /** Resolves once events are being heard. */
  start(databaseUrl: string, log: Logger): Promise<void> {
    return new Promise((resolve) => {
      const subscriber = {
        onListening: (): void => {
          this.#listening = true;
          resolve();
        },
        onPayload: (payload: string): void => this.#deliver(JSON.parse(payload) as LiveEvent),
        onLost: (err: unknown): void => {
          if (this.#listening) log.warn({ err }, 'lost the connection that listens for events');
          // Messages and sign-outs may be missed. Devices reconnect, are checked again, and catch up.
          this.#closeAll();
        },
      };
      void listen(databaseUrl, LIVE_CHANNEL, subscriber, this.#stop.signal);
    });
  }

  get listening(): boolean {
    return this.#listening;
  }

  get count(): number {
    let count = 0;
    this.#each(() => count++);
    return count;
  }

  add(userId: string, stream: Stream): void {
    if (this.#justEnded.has(stream.sessionId)) return void stream.response.end();
    const streams = this.#byUser.get(userId) ?? new Set();
    const [oldest] = streams;
    if (oldest && streams.size >= MAX_STREAMS_PER_USER) {
      streams.delete(oldest);
      oldest.response.destroy();
    }
    this.#byUser.set(userId, streams.add(stream));
    stream.response.once('close', () => {
      if (streams.delete(stream) && streams.size === 0) this.#byUser.delete(userId);
    });
  }

  stop(): void {
    this.#stop.abort();
    clearInterval(this.#heartbeat);
    this.#closeAll();
  }

  #deliver(event: LiveEvent): void {
    if ('endedSessionId' in event) {
      this.#justEnded.add(event.endedSessionId);
      setTimeout(() => this.#justEnded.delete(event.endedSessionId), MINUTE).unref();
    }
    for (const stream of this.#byUser.get(event.userId) ?? []) {
      if ('message' in event) write(stream, `data: ${JSON.stringify(event.message)}\n\n`);
      else if (event.endedSessionId === stream.sessionId) stream.response.end();
    }
  }

  #closeAll(): void {
    this.#listening = false;
    this.#each(({ response }) => response.end());
  }

  #each(visit: (stream: Stream) => void): void {
    for (const streams of this.#byUser.values()) streams.forEach(visit);
  }
}

function write({ response }: Stream, text: string): void {
  if (response.writableLength > MAX_UNREAD_BYTES) response.destroy();
  else if (!response.writableEnded) response.write(text);
}
