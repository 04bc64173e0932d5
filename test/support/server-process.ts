import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';
import type { Settings } from '@tradesman/server/context';
import { client } from './client';
import { THURSDAY_NOON } from './people';

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
type Instant = string | number | Date;
type Options = { now?: Instant; settings?: Partial<Settings>; smtpUrl?: string };

/** A test server in a process of its own, on an existing database, with its clock stopped at `now`. */
export async function startServerProcess(
  databaseUrl: string,
  { now = THURSDAY_NOON, settings = {}, smtpUrl }: Options = {},
) {
  const child = fork(
    new URL('server-process-entry.ts', import.meta.url),
    [JSON.stringify({ now, smtpUrl, settings: { ...settings, databaseUrl } })],
    { execArgv: ['--import', 'tsx', '--expose-gc'] },
  );
  const exited = once(child, 'exit');
  const isRunning = () => child.connected && !child.killed;

  async function answerTo(id: string) {
    for await (const [message] of on(child, 'message', { close: ['exit'] })) {
      if (message.id !== id) continue;
      if (message.error) throw new Error(message.error);
      return message.result;
    }
    throw new Error('The server process ended.');
  }

  async function ask(command: string, argument?: unknown) {
    if (!isRunning()) throw new Error('The server process has ended.');
    const id = randomUUID();
    child.send({ id, command, argument }, () => {});
    return answerTo(id);
  }

  async function kill() {
    child.kill('SIGKILL');
    await exited;
  }

  const url: string = await answerTo('ready');
  return {
    url,
    anonymous: client(url),
    /** Calls this server with a token from any server on the same database. */
    as: ({ token }: { token: string }) => client(url, token),
    stopClockAt: (instant: Instant) => ask('stopClockAt', instant),
    /** Moves the clock and runs the minute job. */
    travelTo: (instant: Instant) => ask('travelTo', instant),
    mail: () => ask('mail'),
    /** After a garbage collection. */
    memory: (): Promise<NodeJS.MemoryUsage> => ask('memory'),
    /** Ends it outright, as a power cut would. */
    kill,
    stop: () => (isRunning() ? ask('stop').finally(kill) : exited),
  };
}
