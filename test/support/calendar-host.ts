import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { UnreadableCalendar } from '@tradesman/contract/rules/outside-calendars';
import { createCalendarFetcher } from '@tradesman/server/adapters/calendar-fetcher';
import { isLoopback } from '@tradesman/server/settings/is-loopback';

const origins = new Set<string>();
const fetchOnLoopback = createCalendarFetcher((_protocol, address) => isLoopback(address));

/** The real fetcher, kept to the hosts that tests have started, whatever address a test makes up. */
export async function fetchFromTestHosts(url: string) {
  if (!origins.has(URL.parse(url)?.origin ?? '')) throw new UnreadableCalendar('not_allowed');
  return fetchOnLoopback(url);
}

/** Serves a calendar on loopback. Set `answer` to change it, or to misbehave. */
export async function startCalendarHost(answer: Buffer | RequestListener) {
  const http = createServer((request, response) => {
    host.requests++;
    if (typeof host.answer === 'function') host.answer(request, response);
    else response.end(host.answer);
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${(http.address() as AddressInfo).port}`;
  origins.add(origin);
  const host = {
    answer,
    requests: 0,
    url: `${origin}/private-5ecre7/basic.ics`,
    stop: () => {
      origins.delete(origin);
      http.close().closeAllConnections();
    },
  };
  return host;
}
