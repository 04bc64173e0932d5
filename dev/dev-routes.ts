import type { Endpoints } from '@tradesman/contract/api/endpoint';
import { instant, instantOut } from '@tradesman/contract/api/fields';
import { notFound } from '@tradesman/server/http/api-error';
import { bindRoute } from '@tradesman/server/http/bind-route';
import { route } from '@tradesman/server/http/route';
import type { Server } from '@tradesman/server/server';
import * as z from 'zod';
import type { Mailbox } from './stand-ins/mailbox';
import type { MovableClock } from './stand-ins/movable-clock';

const LOOPBACK = /^(localhost|\[?::1\]?|(::ffff:)?127\.\d+\.\d+\.\d+)$/;

const devApi = {
  setClock: {
    method: 'PUT',
    path: '/dev/clock',
    summary: 'Stop the clock at an instant, or restore real time with null, and run the minute job',
    access: 'anyone',
    body: z.object({ now: instant.nullable() }),
    response: z.object({ now: instantOut }),
  },
  readMail: {
    method: 'GET',
    path: '/dev/mail',
    summary: 'Read the mail sent so far, oldest first',
    access: 'anyone',
    response: z.object({
      items: z.array(z.object({ to: z.string(), subject: z.string(), text: z.string() })),
    }),
  },
} satisfies Endpoints;

export function addDevRoutes(
  { http, context, runMinuteJob }: Server,
  clock: MovableClock,
  mailbox: Mailbox,
): void {
  const routes = [
    route(devApi.setClock, async ({ body }) => {
      clock.stopAt(body.now === null ? null : new Date(body.now));
      await runMinuteJob();
      return { now: clock.now().toISOString() };
    }),
    route(devApi.readMail, async () => ({ items: mailbox.items })),
  ];

  http.register(async (scope) => {
    // The host is checked too, since a tunnel or a rebound DNS name also arrives from loopback.
    scope.addHook('onRequest', async ({ ip, hostname }) => {
      if (!LOOPBACK.test(ip) || !LOOPBACK.test(hostname)) throw notFound();
    });
    for (const devRoute of routes) bindRoute(scope, context, devRoute);
  });
}
