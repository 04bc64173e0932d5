import cors from '@fastify/cors';
import { SERVER_TIME_HEADER } from '@tradesman/contract/api/endpoint';
import { createCalendarFetcher } from '@tradesman/server/adapters/calendar-fetcher';
import { createLogger } from '@tradesman/server/adapters/logger';
import type { Mail } from '@tradesman/server/adapters/mailer';
import type { Settings } from '@tradesman/server/context';
import { slowHash } from '@tradesman/server/modules/people/auth/slow-hash';
import { prepareThread } from '@tradesman/server/modules/calendars/reader/read-in-thread';
import { createServer, type Server } from '@tradesman/server/server';
import { calendarThread, isPublicOrLoopback } from './calendars';
import { runDemo } from './demo/run-demo';
import { addDevRoutes } from './dev-routes';
import { Mailbox } from './stand-ins/mailbox';
import { mapStyle } from './stand-ins/map-style';
import { MovableClock } from './stand-ins/movable-clock';
import { noPush } from './stand-ins/no-push';

/** The real server, handed stand-ins for the clock, mail and push. */
export async function createDevServer(
  settings: Settings,
  { appUrl, withDemo }: { appUrl: string | undefined; withDemo: boolean },
): Promise<Server> {
  const clock = new MovableClock();
  const mailbox = new Mailbox(print);
  const server = await createServer({
    settings,
    clock,
    mailer: mailbox,
    push: noPush,
    fetchCalendar: createCalendarFetcher(isPublicOrLoopback),
    calendarThread,
    log: createLogger('warn'),
    hashPassword: slowHash,
  });
  prepareThread(calendarThread);
  const refreshDemo = withDemo ? runDemo(server) : () => Promise.resolve();
  addDevRoutes({ ...server, runMinuteJob: () => refreshDemo().then(server.runMinuteJob) }, clock, mailbox);

  // In development Metro serves the app, from another port.
  server.http.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1|\[::1\]):\d+$/,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: SERVER_TIME_HEADER,
    maxAge: 7200,
  });
  server.http.register(mapStyle, { db: server.context.db });
  if (appUrl)
    server.http.get('/app/*', ({ url }, reply) => reply.redirect(appUrl + url.slice('/app'.length)));
  return server;
}

function print({ to, subject, text }: Mail): void {
  console.log(`\nMail to ${to}: ${subject}\n${text.replace(/^/gm, '  ')}\n`);
}
