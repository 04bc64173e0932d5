import { parsePhoneNumberFromString } from 'libphonenumber-js';
import type { Db } from '../../../db/schema';
import { fold } from '../../places/text/words';
import { listAddresses } from '../account/list-addresses';
import { readUser } from '../account/read-user';

/** An unconfirmed address may be a stranger's, so its code alone must not open an account that tells of a home. */
export async function checkProof(
  db: Db,
  userId: string,
  proof: string | null | undefined,
): Promise<'passed' | 'missing' | 'wrong'> {
  const { emailConfirmed, phone } = await readUser(db, userId);
  if (emailConfirmed) return 'passed';
  const known = [phone ?? '', ...(await streetLinesOf(db, userId))].map(bare).filter(Boolean);
  if (known.length === 0) return 'passed';
  if (!proof) return 'missing';
  return known.includes(bare(proof)) || (phone && isSameNumber(proof, phone)) ? 'passed' : 'wrong';
}

function bare(text: string): string {
  return fold(text).replace(/[^\p{L}\p{N}]/gu, '');
}

function isSameNumber(typed: string, stored: string): boolean {
  const defaultCallingCode = parsePhoneNumberFromString(stored)?.countryCallingCode;
  const read = parsePhoneNumberFromString(typed.replace(/^00/, '+'), { defaultCallingCode, extract: false });
  return read?.number === stored;
}

/** Each with its town and without. */
async function streetLinesOf(db: Db, userId: string): Promise<string[]> {
  const saved = (await listAddresses(db, userId)).filter(({ line, city }) => line !== city);
  const booked = await db
    .selectFrom('jobs')
    .select('addressLine')
    .distinct()
    .where((eb) =>
      eb.or([
        eb('customerId', '=', userId),
        // Anyone can send a tradesperson a request, and so choose its street. So they must have answered it themselves.
        eb('tradespersonId', '=', userId).and('answer', '=', 'confirmed').and('answeredAt', 'is not', null),
      ]),
    )
    .execute();
  return [
    ...saved.flatMap(({ line, postcode, city }) => [
      line,
      `${line} ${city}`,
      `${line} ${postcode ?? ''} ${city}`,
    ]),
    ...booked.flatMap(({ addressLine }) => (addressLine ? [addressLine, withoutTown(addressLine)] : [])),
  ];
}

/** A booking's line ends in its town, after a comma. It stays whole if the rest is as easy to guess as "Flat 2". */
function withoutTown(addressLine: string): string {
  const street = addressLine.replace(/,[^,]*$/, '').trim();
  return street.split(/\s+/).length >= 3 ? street : addressLine;
}
