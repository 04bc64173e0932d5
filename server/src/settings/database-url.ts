import * as z from 'zod';
import { isLoopback } from './is-loopback';

/** `DATABASE_URL`, made to ask for verified TLS when PostgreSQL is on another host and the URL does not choose. */
export const databaseUrl = z
  .string()
  .refine((value) => /^postgres(ql)?:\/\//.test(value) && URL.canParse(withHost(value)))
  .transform((value) => {
    const { hostname, search, searchParams } = new URL(withHost(value));
    const host = searchParams.get('host') ?? hostname;
    const isSocket = /^(\/|%2f)/i.test(host);
    if (isSocket || isLoopback(host) || searchParams.has('sslmode') || searchParams.has('ssl')) return value;
    return `${value}${search ? '&' : '?'}sslmode=verify-full`;
  })
  .describe('a URL such as postgres://user:password@host/database');

// PostgreSQL's URLs may leave the host out.
function withHost(url: string): string {
  return url.replace(/^(\w+:\/\/(?:[^/]*@)?)\//, '$1localhost/');
}
