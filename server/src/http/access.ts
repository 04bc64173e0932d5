import { hash } from 'node:crypto';
import type { Endpoint } from '@tradesman/contract/api/endpoint';
import { DAY, HOUR } from '@tradesman/contract/rules/durations';
import type { Role } from '@tradesman/contract/rules/roles';
import type { Translated } from '@tradesman/contract/text/language';
import { sql } from 'kysely';
import type { Db } from '../db/schema';
import { ApiError } from './api-error';

export const SESSION_IDLE_LIMIT = 90 * DAY;

export interface Caller {
  id: string;
  role: Role;
  isOperator: boolean;
  sessionId: string;
}

interface Session extends Caller {
  suspended: boolean;
  lastUsedAt: Date;
}

const SUSPENDED: Translated = { en: 'Your account is suspended.', fr: 'Votre compte est suspendu.' };

/** For secrets too random to guess, which need no slow hash. */
export function sha256(secret: string): Buffer {
  return hash('sha256', secret, 'buffer');
}

/** Finds who holds the bearer token, and checks that the endpoint is open to them. */
export async function admit(
  db: Db,
  endpoint: Endpoint,
  authorization: string | undefined,
  now: Date,
): Promise<Caller> {
  const session = await findSession(db, authorization, now);
  const { access } = endpoint;
  if (access === 'operator' && !session.isOperator) throw new ApiError('forbidden');
  if ((access === 'customer' || access === 'tradesperson') && access !== session.role)
    throw new ApiError('forbidden');

  const openToSuspended = endpoint.openToSuspended ?? (endpoint.method === 'GET' && access !== 'operator');
  if (session.suspended && !openToSuspended) throw new ApiError('forbidden', { message: SUSPENDED });
  return session;
}

async function findSession(db: Db, authorization: string | undefined, now: Date): Promise<Session> {
  const token = /^Bearer (\S+)$/i.exec(authorization ?? '')?.[1];
  if (!token) throw new ApiError('unauthenticated');

  const { rows } = await sql<Session>`
    select u.id, u.role, u.is_operator, u.suspension_reason is not null as suspended,
           s.id as session_id, s.last_used_at
    from sessions s join users u on u.id = s.user_id
    where s.token_hash = ${sha256(token)} and u.deletion_requested_at is null`.execute(db);
  const [session] = rows;
  if (!session) throw new ApiError('unauthenticated');

  const idleFor = now.getTime() - session.lastUsedAt.getTime();
  if (idleFor >= SESSION_IDLE_LIMIT) throw new ApiError('unauthenticated');
  // Noting every use would turn each read into a write.
  if (idleFor > HOUR) {
    await db.updateTable('sessions').set({ lastUsedAt: now }).where('id', '=', session.sessionId).execute();
  }
  return session;
}
