import { calendarThread } from '@tradesman/dev/calendars';
import { dropDatabase } from '@tradesman/dev/postgres';
import { Mailbox } from '@tradesman/dev/stand-ins/mailbox';
import { MovableClock } from '@tradesman/dev/stand-ins/movable-clock';
import { noPush } from '@tradesman/dev/stand-ins/no-push';
import type { Dependencies, Settings } from '@tradesman/server/context';
import { slowHash } from '@tradesman/server/modules/people/auth/slow-hash';
import { createServer, type Server } from '@tradesman/server/server';
import { fetchFromTestHosts } from './calendar-host';
import { client } from './client';
import { watchLog } from './log-watch';
import { PASSWORD, THURSDAY_NOON } from './people';
import { copyTemplate } from './template-database';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type Overrides = Partial<Omit<Dependencies, 'settings'>> & {
  settings?: Partial<Settings>;
  now?: string;
  /** Called before it listens, to add routes. */
  prepare?: (server: Server) => void;
};

let usualHash: Promise<string> | undefined;

/** The tests sign up over a thousand people with one password, so that one is hashed only once. */
const hashPassword = (password: string) =>
  password === PASSWORD ? (usualHash ??= slowHash(password)) : slowHash(password);

/** The real server on a free port and a database of its own, with its clock stopped at `now`. */
export async function startTestServer({ prepare, now = THURSDAY_NOON, ...overrides }: Overrides = {}) {
  const clock = new MovableClock();
  clock.stopAt(new Date(now));
  const mailbox = new Mailbox();
  const settings = {
    databaseUrl: overrides.settings?.databaseUrl ?? (await copyTemplate()),
    poolSize: 5,
    publicUrl: '',
    limitRequestRates: false,
    mapStyleUrl: '/dev/map/style.json',
    termsUrl: null,
    privacyUrl: null,
    contactEmail: null,
    ...overrides.settings,
  };
  const { log, ...logWatch } = watchLog();
  const server = await createServer({
    clock,
    mailer: mailbox,
    push: noPush,
    fetchCalendar: fetchFromTestHosts,
    calendarThread,
    log,
    hashPassword,
    ...overrides,
    settings,
  });
  logWatch.noteRequestsTo(server.http);
  prepare?.(server);
  const url = await server.http.listen({ host: '127.0.0.1', port: 0 });
  settings.publicUrl ||= url;

  return {
    url,
    settings,
    databaseUrl: settings.databaseUrl,
    db: server.context.db,
    clock,
    mailbox,
    anonymous: client(url),
    /** Moves the clock and runs the minute job. `clock.stopAt` moves it without. */
    async travelTo(instant: string | number | Date) {
      clock.stopAt(new Date(instant));
      await server.runMinuteJob();
    },
    /** Throws if anything personal has been logged. `stop` checks this too. */
    checkLog: () => logWatch.assertNothingPersonal(),
    async stop() {
      await server.http.close();
      if (!overrides.settings?.databaseUrl) await dropDatabase(settings.databaseUrl);
      logWatch.assertNothingPersonal();
    },
  };
}
