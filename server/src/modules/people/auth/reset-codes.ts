import { randomInt } from 'node:crypto';
import { RESET_CODE_MINUTES } from '@tradesman/contract/api/auth';
import type { RateLimit } from '@tradesman/contract/api/endpoint';
import { MINUTE, shift } from '@tradesman/contract/rules/durations';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import type { Db, Trx } from '../../../db/schema';
import { sha256 } from '../../../http/access';
import { callerNetwork } from '../../../http/caller-network';
import { forgetCount, giveUseBack, takeUse } from '../../../http/rate-limit';
import { saltOf, slowHash } from './slow-hash';

const TRIES: RateLimit = { max: 5, seconds: RESET_CODE_MINUTES * 60 };
// Phones change networks, so a code also works from others, until they have tried this often between them.
const TRIES_FOR_OTHERS = 20;

interface ResetCode {
  userId: string;
  codeHash: string;
}

/** Stands for one network at one account. Each has its own code and tries, which no other can replace or spend. */
export function askerOf(request: FastifyRequest, email: string): string {
  return sha256(`${callerNetwork(request)} ${email}`).toString('hex');
}

const triesOf = (asker: string): string => `reset tries by ${asker}`;

/** Replaces the asker's code for the account that has this address. Only its hash is kept. */
export async function issueResetCode(db: Db, email: string, asker: string, now: Date): Promise<string> {
  // An account's codes share a salt, so that a try costs one hash however many there are.
  const other = await db
    .selectFrom('resetCodes')
    .innerJoin('users', 'users.id', 'userId')
    .select('codeHash')
    .where('email', '=', email)
    .orderBy('codeHash')
    .limit(1)
    .executeTakeFirst();
  const code = String(randomInt(10 ** 8)).padStart(8, '0');
  const row = {
    codeHash: await slowHash(code, other && saltOf(other.codeHash)),
    triesForOthers: TRIES_FOR_OTHERS,
    expiresAt: shift(now, RESET_CODE_MINUTES * MINUTE),
  };

  await db.transaction().execute(async (trx) => {
    const userId = await lockAccount(trx, email);
    if (!userId) return;
    await trx
      .insertInto('resetCodes')
      .values({ userId, asker, ...row })
      .onConflict((conflict) => conflict.columns(['userId', 'asker']).doUpdateSet(row))
      .execute();
    await forgetCount(trx, triesOf(asker));
  });
  return code;
}

export async function tryResetCode(
  db: Db,
  { email, code }: { email: string; code: string },
  asker: string,
  now: Date,
): Promise<ResetCode | undefined> {
  const open = await spendTry(db, email, asker, now);
  // It hashes even with nothing to compare, so that timing does not tell which addresses have an account.
  const [salt, ...otherSalts] = new Set(open.map(({ codeHash }) => saltOf(codeHash)));
  const hashes = await Promise.all([salt, ...otherSalts].map((each) => slowHash(code, each)));
  return open.find(({ codeHash }) => hashes.includes(codeHash));
}

/** Gives the codes still open to the asker. It comes first, so that guesses sent together get only their share. */
function spendTry(db: Db, email: string, asker: string, now: Date): Promise<ResetCode[]> {
  return db.transaction().execute(async (trx) => {
    const userId = await lockAccount(trx, email);
    const hasTry = await takeUse(trx, triesOf(asker), TRIES, now);
    if (!userId || !hasTry) return [];
    return trx
      .updateTable('resetCodes')
      .set({ triesForOthers: sql`tries_for_others - (asker <> ${asker})::int` })
      .where('userId', '=', userId)
      .where('expiresAt', '>', now)
      .where((eb) => eb('asker', '=', asker).or('triesForOthers', '>', 0))
      .returning(['userId', 'codeHash'])
      .execute();
  });
}

export async function giveTryBack(db: Db, code: ResetCode, asker: string): Promise<void> {
  await giveUseBack(db, triesOf(asker));
  await db
    .updateTable('resetCodes')
    .set((eb) => ({ triesForOthers: eb('triesForOthers', '+', 1) }))
    .where((eb) => eb.and(code))
    .where('asker', '<>', asker)
    .execute();
}

export async function dropResetCodes(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('resetCodes').where('userId', '=', userId).execute();
}

export async function dropExpiredResetCodes({ db }: Context, now: Date): Promise<void> {
  await db.deleteFrom('resetCodes').where('expiresAt', '<=', now).execute();
}

/** Keeps its address from changing, and its codes from being written by two at once. */
async function lockAccount(trx: Trx, email: string): Promise<string | undefined> {
  const account = trx.selectFrom('users').select('id').where('email', '=', email);
  return (await account.forNoKeyUpdate().executeTakeFirst())?.id;
}
