import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type pg from 'pg';
import { BACKGROUND_TIMEOUTS, createPool } from '../db/pool';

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
  const pool = createPool(databaseUrl, 1, BACKGROUND_TIMEOUTS);
  while (!stop.aborted) {
    let client: pg.PoolClient | undefined;
    try {
      client = await pool.connect();
      client.on('notification', ({ payload }) => payload && subscriber.onPayload(payload));
      await client.query(`listen ${channel}`);
      subscriber.onListening();
      const [error] = await Promise.race([once(client, 'error'), pingUntilFailure(client, stop)]);
      throw error;
    } catch (error) {
      if (!stop.aborted) subscriber.onLost(error);
    }
    client?.release(true);
    await sleep(RETRY_AFTER_MS, undefined, { signal: stop }).catch(() => {});
  }
  await pool.end();
}

// A stalled connection looks just like a quiet one, until it is asked something.
async function pingUntilFailure(client: pg.PoolClient, signal: AbortSignal): Promise<never> {
  for (;;) {
    await sleep(PING_EVERY_MS, undefined, { signal });
    await client.query('select');
  }
}
