import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** What a caller without an account is counted by. One IPv6 subscriber can use any address of a /64. */
export function callerNetwork({ ip }: Pick<FastifyRequest, 'ip'>, ipv6Prefix: 48 | 64 = 64): string {
  // Some proxies add the caller's port: 192.0.2.1:5000, or [2001:db8::1]:5000.
  const host = ip?.replace(/^\[(.*)\](?::\d+)?$|^([\d.]+):\d+$/, '$1$2');
  if (!ipaddr.isValid(host)) return 'unknown';
  const address = ipaddr.process(host);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, ipv6Prefix / 16).join(':')
    : address.toString();
}
