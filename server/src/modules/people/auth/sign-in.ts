import { randomBytes } from 'node:crypto';
import type { authApi, SignedIn } from '@tradesman/contract/api/auth';
import { sql } from 'kysely';
import type { Db } from '../../../db/schema';
import { sha256 } from '../../../http/access';
import { ApiError } from '../../../http/api-error';
import type { Call } from '../../../http/route';
import { readUser } from '../account/read-user';
import { checkPassword, type Credentials } from './check-password';

export async function signIn(call: Call<typeof authApi.signIn>): Promise<SignedIn> {
  const account = await checkPassword(call, call.body.email, call.body.password);
  if (!account) throw new ApiError('wrong_credentials');
  return openSession(call.db, account, call.now);
}

export async function openSession(db: Db, { id, passwordHash }: Credentials, now: Date): Promise<SignedIn> {
  const token = randomBytes(32).toString('base64url');
  const { numAffectedRows } = await sql`
    insert into sessions (token_hash, user_id, created_at, last_used_at)
    select ${sha256(token)}, id, ${now}, ${now} from users
    where id = ${id} and password_hash = ${passwordHash} for share`.execute(db);
  if (!numAffectedRows) throw new ApiError('wrong_credentials');
  return { token, user: await readUser(db, id) };
}
