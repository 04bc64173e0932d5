import { randomBytes } from 'node:crypto';
import type { SignedIn } from '@tradesman/contract/api/auth';
import type { Db } from '../../db/schema';
import { sha256 } from '../../http/access';
import { readUser } from '../account/read-user';

export async function openSession(db: Db, userId: string, now: Date): Promise<SignedIn> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ tokenHash: sha256(token), userId, createdAt: now, lastUsedAt: now })
    .execute();
  return { token, user: await readUser(db, userId) };
}
