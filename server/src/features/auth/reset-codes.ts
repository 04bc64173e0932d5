import { randomInt } from 'node:crypto';
import { RESET_CODE_MINUTES } from '@tradesman/contract/api/auth';
import { MINUTE, shift } from '@tradesman/contract/rules/durations';
import { sql } from 'kysely';
import type { Db } from '../../db/schema';
import { matchesSlowHash, slowHash } from './slow-hash';

const TRIES = 5;

interface ResetCode {
  userId: string;
  codeHash: string;
}

/** Replaces the code of the account that has this address. Only its hash is kept. */
export async function issueResetCode(db: Db, email: string, now: Date): Promise<string> {
  const code = String(randomInt(10 ** 8)).padStart(8, '0');
  await sql`
    insert into reset_codes (user_id, code_hash, tries_left, expires_at)
    select id, ${await slowHash(code)}, ${TRIES}, ${shift(now, RESET_CODE_MINUTES * MINUTE)}
    from users where email = ${email} for share
    on conflict (user_id) do update
    set code_hash = excluded.code_hash, tries_left = excluded.tries_left, expires_at = excluded.expires_at
  `.execute(db);
  return code;
}

/** Spends a try before it compares, so that guesses sent together get no more than their share. */
export async function tryResetCode(
  db: Db,
  email: string,
  code: string,
  now: Date,
): Promise<ResetCode | undefined> {
  const { rows } = await sql<ResetCode>`
    update reset_codes set tries_left = tries_left - 1
    where user_id = (select id from users where email = ${email}) and tries_left > 0 and expires_at > ${now}
    returning user_id, code_hash`.execute(db);
  const [stored] = rows;
  return (await matchesSlowHash(stored?.codeHash, code)) ? stored : undefined;
}

export async function dropResetCode(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('resetCodes').where('userId', '=', userId).execute();
}
