import type { FastifyRequest } from 'fastify';
import type { NotNull } from 'kysely';
import type { Db } from '../../../db/schema';
import type { Caller } from '../../../http/access';
import { invalidField, type ApiError } from '../../../http/api-error';
import { callerNetwork } from '../../../http/caller-network';
import { readUser } from '../account/read-user';
import { countWrongGuess, refuseIfThrottled } from './guess-throttle';
import { matchesSlowHash } from './slow-hash';

interface Attempt {
  db: Db;
  request: FastifyRequest;
  now: Date;
}

/** Whatever rests on a password checks this hash again as it writes, in case a reset came in between. */
export interface Credentials {
  id: string;
  passwordHash: string;
}

/** The account that this address and password open, if any. Every guess at a password comes through here. */
export async function checkPassword(
  { db, request, now }: Attempt,
  email: string,
  password: string,
): Promise<Credentials | undefined> {
  const guesser = { network: callerNetwork(request), email };
  await refuseIfThrottled(db, guesser, now);

  const account = await db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .$narrowType<{ passwordHash: NotNull }>()
    .executeTakeFirst();
  const matches = await matchesSlowHash(account?.passwordHash, password);

  // Guesses sent together all pass the first check, and then wait their turn to be hashed.
  await refuseIfThrottled(db, guesser, now);
  if (matches) return account;
  await countWrongGuess(db, guesser, now);
  return undefined;
}

// Not a 401, which would tell the app that its token has ended.
export const wrongCurrentPassword = (): ApiError =>
  invalidField('currentPassword', {
    en: 'This is not your current password.',
    fr: 'Ce n’est pas votre mot de passe actuel.',
  });

export async function requireCurrentPassword(
  attempt: Attempt & { caller: Caller },
  password: string,
): Promise<Credentials> {
  const { email } = await readUser(attempt.db, attempt.caller.id);
  const account = await checkPassword(attempt, email, password);
  if (!account) throw wrongCurrentPassword();
  return account;
}
