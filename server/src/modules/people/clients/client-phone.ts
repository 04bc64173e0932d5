import { isSupportedCountry, parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js';
import { sql } from 'kysely';
import type { Db } from '../../../db/schema';
import { nearestTown } from '../../places/nearest';

// Enough to tell numbers apart, and few enough to leave out a country code or a leading zero.
const TELLING_DIGITS = 9;

/** The numbers on these clients' accounts, by client, as far as their bookings show them. `jobs` hands it in. */
export interface SharedPhones {
  findSharedPhones: (db: Db, clientIds: string[]) => Promise<Map<string, string>>;
}

/** Clients live near the base, so that is where a number without a country code belongs. */
export async function readHomeCountry(db: Db, tradespersonId: string): Promise<CountryCode | undefined> {
  const base = await db
    .selectFrom('profiles')
    .select(['baseLat as lat', 'baseLon as lon'])
    .where('userId', '=', tradespersonId)
    .executeTakeFirst();
  if (!base) return undefined;
  const { rows } = await sql<{ code: string }>`
    select country_code as code from ${nearestTown(base)} as town`.execute(db);
  const code = rows[0]?.code;
  return code && isSupportedCountry(code) ? code : undefined;
}

/** E.164 where that is sure and loses nothing. A short number, or one with words beside it, stays as written. */
export function tidyPhone(written: string, defaultCountry: CountryCode | undefined): string {
  if (/\p{L}/u.test(written)) return written;
  const read = parsePhoneNumberFromString(written.replace(/^00(?!11)/, '+'), { defaultCountry });
  if (read?.ext) return written;
  if (read?.isValid()) return read.number;
  // A spreadsheet drops the plus.
  const withPlus = /^[1-9]\d{10,}$/.test(written) ? parsePhoneNumberFromString(`+${written}`) : undefined;
  const whole = [read, withPlus].find(
    (number) => number?.isPossible() && number.nationalNumber.length >= TELLING_DIGITS,
  );
  return whole?.number ?? written;
}

/** What every way of writing a number, or the same part of one, has in common. */
export function tellingDigits(written: string): string {
  return written.replace('(0)', '').replaceAll(/\D/g, '').replace(/^0+/, '').slice(-TELLING_DIGITS);
}
