import type { SecureContextOptions } from 'node:tls';
import type { PublicSettings } from '@tradesman/contract/api/service-info';
import type { Logger } from 'pino';
import type { CalendarFetcher } from './adapters/calendar-fetcher';
import type { Clock } from './adapters/clock';
import type { PushService } from './adapters/expo-push';
import type { Mailer } from './adapters/mailer';
import type { Db } from './db/schema';
import type { Hooks } from './feature';
import type { Streams } from './live/streams';

export interface Settings extends PublicSettings {
  databaseUrl: string;
  poolSize: number;
  /** Where users reach this server, without a closing slash. */
  publicUrl: string;
  limitRequestRates: boolean;
  tls?: SecureContextOptions;
  /** The addresses and ranges whose `X-Forwarded-For` is believed. */
  trustedProxies?: string[];
  /** The installed apps that may open this server's links. */
  appleAppId?: string;
  androidApp?: { packageName: string; fingerprints: string[] };
}

/** What an entry point chooses and hands in. */
export interface Dependencies {
  settings: Settings;
  clock: Clock;
  mailer: Mailer;
  push: PushService;
  fetchCalendar: CalendarFetcher;
  /** A script that runs `calendar-thread.ts`. */
  calendarThread: URL;
  log: Logger;
  hashPassword: (password: string) => Promise<string>;
}

/** What every operation works with. */
export interface Context extends Dependencies, Hooks {
  db: Db;
  streams: Streams;
}
