import { WaitingLine } from './waiting-line';

const MAX_WAIT_MS = 20_000;
const lines = new Map<string, WaitingLine>();

/**
 * Runs this server's work for one key a piece at a time. Put it around work that takes a database lock: a crowd
 * then waits here, where it holds no connection.
 */
export async function inTurn<T>(key: string, work: () => Promise<T>): Promise<T> {
  const line = lines.get(key) ?? new WaitingLine(1, MAX_WAIT_MS);
  lines.set(key, line);
  await line.enter();
  let failure: unknown;
  try {
    return await work();
  } catch (error) {
    failure = error;
    throw error;
  } finally {
    line.leave(failure);
    if (line.isIdle) lines.delete(key);
  }
}
