import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

const TIMEOUT_MS = 4000;
const PING_EVERY_MS = 5000;
const RETRY_AFTER_MS = 500;

interface Subscriber {
  onListening(): void;
  onPayload(payload: string): void;
  /** Whatever is sent from now until `onListening` is lost. */
  onLost(error: unknown): void;
}

/** LISTENs on a connection of its own, and replaces one that is cut or stalls, until `stop` is aborted. */
export async function listen(
  databaseUrl: string,
  channel: string,
  subscriber: Subscriber,
  stop: AbortSignal,
): Promise<void> {
  while (!stop.aborted) {
    const client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    });
    client.on('error', () => {});
    client.on('notification', ({ payload }) => payload && subscriber.onPayload(payload));
    // A stalled connection looks just like a quiet one, until it is asked something.
    const pings = setInterval(
      () => void client.query('select').catch((error) => client.emit('error', error)),
      PING_EVERY_MS,
    );
    try {
      await client.connect();
      await client.query(`listen ${channel}`);
      subscriber.onListening();
      const [error] = await once(client, 'error', { signal: stop });
      throw error;
    } catch (error) {
      if (!stop.aborted) subscriber.onLost(error);
    }
    clearInterval(pings);
    void client.end();
    await sleep(RETRY_AFTER_MS, undefined, { signal: stop }).catch(() => {});
  }
}
