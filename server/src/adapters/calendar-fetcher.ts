import { lookup } from 'node:dns';
import { isIP, type LookupFunction } from 'node:net';
import { SECOND } from '@tradesman/contract/rules/durations';
import { MAX_CALENDAR_BYTES, UnreadableCalendar } from '@tradesman/contract/rules/outside-calendars';
import ipaddr from 'ipaddr.js';
import { Agent, buildConnector, fetch, type Response } from 'undici';

/** Fails only with `UnreadableCalendar`, since any other error could quote the address. */
export type CalendarFetcher = (url: string) => Promise<Uint8Array>;

/** Whether the server may connect to an IP address, with a protocol such as `https:`. */
export type AddressRule = (protocol: string, address: string) => boolean;

const MAX_REDIRECTS = 5;
const REDIRECTS = [301, 302, 303, 307, 308];
const REFUSALS = [400, 401, 403, 404, 410];
const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');

export const isPublicHttps: AddressRule = (protocol, address) => {
  const ip = ipaddr.parse(address);
  return protocol === 'https:' && ip.range() === 'unicast' && (ip.kind() === 'ipv4' || ip.match(GLOBAL_IPV6));
};

export function createCalendarFetcher(allows: AddressRule, timeout = 15 * SECOND): CalendarFetcher {
  return async (url) => {
    const agent = new Agent({ connect: guardedConnector(allows) });
    try {
      return await readBody(await followRedirects(url, agent, AbortSignal.timeout(timeout)));
    } catch (error) {
      const known = [error, (error as Error).cause].find((each) => each instanceof UnreadableCalendar);
      throw known ?? new UnreadableCalendar('unreachable');
    } finally {
      await agent.destroy();
    }
  };
}

/** Judges the very address that each socket connects to, so neither a redirect nor a second DNS answer gets by. */
function guardedConnector(allows: AddressRule): buildConnector.connector {
  return (target, connected) => {
    const refusal = new UnreadableCalendar('not_allowed');
    // Node looks up only names.
    if (isIP(target.hostname) && !allows(target.protocol, target.hostname)) return connected(refusal, null);

    const lookUpAllowed: LookupFunction = (hostname, options, found) =>
      lookup(hostname, { ...options, all: true }, (error, addresses) => {
        if (error) return found(error, []);
        const allowed = addresses.filter(({ address }) => allows(target.protocol, address));
        found(allowed.length > 0 ? null : refusal, allowed);
      });
    buildConnector({ lookup: lookUpAllowed, autoSelectFamily: true })(target, connected);
  };
}

async function followRedirects(first: string, dispatcher: Agent, signal: AbortSignal): Promise<Response> {
  const headers = { accept: 'text/calendar, */*', 'user-agent': 'TradesmanBooking/1 (calendar reader)' };
  let url = URL.parse(first);
  for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects++) {
    if (!url || !/^https?:$/.test(url.protocol) || url.username || url.password)
      throw new UnreadableCalendar('not_allowed');
    const response = await fetch(url, { dispatcher, signal, headers, redirect: 'manual' });
    if (response.status === 200) return response;

    await response.body?.cancel();
    const location = REDIRECTS.includes(response.status) && response.headers.get('location');
    if (!location)
      throw new UnreadableCalendar(REFUSALS.includes(response.status) ? 'refused' : 'unreachable');
    url = URL.parse(location, url.href);
  }
  throw new UnreadableCalendar('redirects');
}

/** Counts the bytes as they are once decompressed. */
async function readBody({ body }: Response): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of body as AsyncIterable<Uint8Array>) {
    size += chunk.length;
    if (size > MAX_CALENDAR_BYTES) throw new UnreadableCalendar('too_large');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
