import { sql } from 'kysely';
import type { Db } from '../../../db/schema';
import { sha256 } from '../../../http/access';
import { countAgainstLimit, forgetCount, refusePastLimit, type Count } from '../../../http/rate-limit';

// How many wrong passwords are heard in one window.
const WINDOW_SECONDS = 15 * 60;
const FOR_ONE_ACCOUNT = 10;
const FOR_ALL_ACCOUNTS = 500;
// An account that many networks guess at gives each of them fewer tries. Never none: one may be its owner's.
const UNDER_ATTACK_FROM = 50;
const FOR_AN_ATTACKED_ACCOUNT = 2;

/** Who is trying a password, and for which account. The account need not exist. */
interface Guesser {
  network: string;
  email: string;
}

function keysOf({ network, email }: Guesser): Record<'pair' | 'account' | 'network', string> {
  return {
    pair: `guesses from ${network} at ${email}`,
    account: `guesses at ${email}`,
    network: `guesses from ${network}`,
  };
}

export async function refuseIfThrottled(db: Db, guesser: Guesser, now: Date): Promise<void> {
  const keys = keysOf(guesser);
  const hashes = [keys.pair, keys.account, keys.network].map(sha256);
  const counts = await db
    .selectFrom('rateLimits')
    .selectAll()
    .where('keyHash', '=', sql<Buffer>`any(${hashes})`)
    .where('endsAt', '>', now)
    .execute();
  const [pair, account, network] = hashes.map((hash) => counts.find(({ keyHash }) => keyHash.equals(hash)));

  const refuseOneMore = (max: number, count: Count | undefined): void => {
    if (count) refusePastLimit({ ...count, hits: count.hits + 1 }, { max, seconds: WINDOW_SECONDS }, now);
  };
  const isUnderAttack = (account?.hits ?? 0) >= UNDER_ATTACK_FROM;
  refuseOneMore(isUnderAttack ? FOR_AN_ATTACKED_ACCOUNT : FOR_ONE_ACCOUNT, pair);
  refuseOneMore(FOR_ALL_ACCOUNTS, network);
}

export async function countWrongGuess(db: Db, guesser: Guesser, now: Date): Promise<void> {
  for (const key of Object.values(keysOf(guesser))) {
    await countAgainstLimit(db, key, { max: Infinity, seconds: WINDOW_SECONDS }, now);
  }
}

export function forgiveGuesses(db: Db, guesser: Guesser): Promise<void> {
  return forgetCount(db, keysOf(guesser).pair);
}
