import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** What a caller without an account is counted by. One IPv6 subscriber can use any address of a /64. */
export function callerNetwork({ ip }: Pick<FastifyRequest, 'ip'>): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
