import { isPublicHttps, type AddressRule } from '@tradesman/server/adapters/calendar-fetcher';
import { isLoopback } from '@tradesman/server/settings/is-loopback';

/** Lets a developer serve a calendar from this machine. */
export const isPublicOrLoopback: AddressRule = (protocol, address) =>
  isLoopback(address) || isPublicHttps(protocol, address);

// A thread does not inherit the means to load TypeScript.
const LOAD_FROM_SOURCE = `
  import { createRequire } from 'node:module';
  const require = createRequire(${JSON.stringify(import.meta.url)});
  require('tsx/cjs');
  require('@tradesman/server/calendar-thread');`;

export const calendarThread = new URL(`data:text/javascript,${encodeURIComponent(LOAD_FROM_SOURCE)}`);
