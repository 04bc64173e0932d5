import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { sql } from 'kysely';
import type { Db } from '../../../db/schema';
import { readExtras } from '../../places/lookup/read-extras';
import { fold } from '../../places/text/words';
import { listAddresses } from '../account/list-addresses';
import { readUser } from '../account/read-user';
import { streetSpellings } from './street-spellings';

/** An unconfirmed address may be a stranger's, so its code alone must not open an account that tells of a home. */
export async function checkProof(
  db: Db,
  userId: string,
  proof: string | null | undefined,
): Promise<'passed' | 'missing' | 'wrong'> {
  const { emailConfirmed, phone } = await readUser(db, userId);
  if (emailConfirmed) return 'passed';
  let known = bare([phone ?? '', ...(await streetLinesOf(db, userId))]);
  if (known.length === 0) known = bare(await weakerStreetLinesOf(db, userId));
  if (known.length === 0) return 'passed';
  if (!proof) return 'missing';
  const isKnown = bare([proof, readExtras(proof).withoutFlat]).some((given) => known.includes(given));
  return isKnown || (phone && isSameNumber(proof, phone)) ? 'passed' : 'wrong';
}

function bare(texts: string[]): string[] {
  return texts.map((text) => fold(text).replace(/[^\p{L}\p{N}]/gu, '')).filter(Boolean);
}

function isSameNumber(typed: string, stored: string): boolean {
  const defaultCallingCode = parsePhoneNumberFromString(stored)?.countryCallingCode;
  const read = parsePhoneNumberFromString(typed.replace(/^00/, '+'), { defaultCallingCode, extract: false });
  return read?.number === stored;
}

const allSpellings = ({ addressLine }: { addressLine: string | null }): string[] =>
  addressLine ? [addressLine, ...streetSpellings(addressLine)] : [];

// Anyone can send a tradesperson a request or accept their quote, and so choose its street. So the tradesperson must
// have confirmed the request themselves, or have gone there.
const THEY_TOOK_IT_ON = sql<boolean>`(
  answered_at is not null and not exists (select from enquiries where job_id = jobs.id)
  or exists (
    select from job_events where job_id = jobs.id and actor_id = tradesperson_id and kind in ('started', 'completed')))`;

async function streetLinesOf(db: Db, userId: string): Promise<string[]> {
  const saved = (await listAddresses(db, userId)).filter(({ line, city }) => line !== city);
  const booked = await db
    .selectFrom('jobs')
    .select(['addressLine', 'customerId'])
    .distinct()
    .where((eb) =>
      eb.or([
        eb('customerId', '=', userId),
        eb('tradespersonId', '=', userId).and('customerId', 'is', null),
        eb('tradespersonId', '=', userId).and('answer', '=', 'confirmed').and(THEY_TOOK_IT_ON),
      ]),
    )
    .execute();
  return [
    ...saved.flatMap(({ line, postcode, city }) => [
      line,
      `${line} ${city}`,
      `${line} ${postcode ?? ''} ${city}`,
      `${line} ${city} ${postcode ?? ''}`,
      ...streetSpellings(line),
    ]),
    // An own job's whole address may be only a town.
    ...booked.flatMap((job) => (job.customerId ? allSpellings(job) : streetSpellings(job.addressLine ?? ''))),
  ];
}

/**
 * A stranger can plant a booking that is confirmed at once, and may guess one of a thousand clients' streets.
 * So these count only where nothing else would be asked.
 */
async function weakerStreetLinesOf(db: Db, tradespersonId: string): Promise<string[]> {
  const lines = await db
    .selectFrom('jobs')
    .select('addressLine')
    .where((eb) => eb.and({ tradespersonId, answer: 'confirmed' }))
    .union(db.selectFrom('clients').select('addressLine').where('tradespersonId', '=', tradespersonId))
    .execute();
  return lines.flatMap(allSpellings);
}
