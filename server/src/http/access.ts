import { hash } from 'node:crypto';
import type { Endpoint, RateLimit } from '@tradesman/contract/api/endpoint';
import { DAY, HOUR } from '@tradesman/contract/rules/durations';
import type { Role } from '@tradesman/contract/rules/roles';
import type { Translated } from '@tradesman/contract/text/language';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/schema';
import { ApiError } from './api-error';
import { countUse, refusePastLimit, type Count } from './rate-limit';

export const SESSION_IDLE_LIMIT = 90 * DAY;

export interface Caller {
  id: string;
  role: Role;
  isOperator: boolean;
  sessionId: string;
}

/** It has a count only where a limit was given. */
interface Session extends Caller, Count {
  suspended: boolean;
  lastUsedAt: Date;
}

const SUSPENDED: Translated = { en: 'Your account is suspended.', fr: 'Votre compte est suspendu.' };

/** For secrets too random to guess, which need no slow hash. */
export function sha256(secret: string): Buffer {
  return hash('sha256', secret, 'buffer');
}

/** Finds who holds the bearer token, and checks that the endpoint is open to them and that they are within `limit`. */
export async function admit(
  db: Db,
  endpoint: Endpoint,
  authorization: string | undefined,
  now: Date,
  limit?: RateLimit,
): Promise<Caller> {
  const counting =
    limit && countUse(sql`select ${`${endpoint.method} ${endpoint.path} `} || id from session`, limit, now);
  const session = await findSession(db, authorization, now, counting);
  const { access } = endpoint;
  if (access === 'operator' && !session.isOperator) throw new ApiError('forbidden');
  if ((access === 'customer' || access === 'tradesperson') && access !== session.role)
    throw new ApiError('forbidden');

  const openToSuspended = endpoint.openToSuspended ?? (endpoint.method === 'GET' && access !== 'operator');
  if (session.suspended && !openToSuspended) throw new ApiError('forbidden', { message: SUSPENDED });
  if (limit) refusePastLimit(session, limit, now);
  return session;
}

async function findSession(
  db: Db,
  authorization: string | undefined,
  now: Date,
  counting: RawBuilder<Count> | undefined,
): Promise<Session> {
  const token = /^Bearer (\S+)$/i.exec(authorization ?? '')?.[1];
  if (!token) throw new ApiError('unauthenticated');

  const found = sql<Session>`
    select u.id, u.role, u.is_operator, u.suspension_reason is not null as suspended,
           s.id as session_id, s.last_used_at
    from sessions s join users u on u.id = s.user_id
    where s.token_hash = ${sha256(token)} and u.deletion_requested_at is null`;
  const query = counting
    ? sql<Session>`with session as (${found}), count as (${counting}) select * from session, count`
    : found;
  const [session] = (await query.execute(db)).rows;
  if (!session) throw new ApiError('unauthenticated');

  const idleFor = now.getTime() - session.lastUsedAt.getTime();
  if (idleFor >= SESSION_IDLE_LIMIT) throw new ApiError('unauthenticated');
  // Noting every use would turn each read into a write.
  if (idleFor > HOUR) {
    await db.updateTable('sessions').set({ lastUsedAt: now }).where('id', '=', session.sessionId).execute();
  }
  return session;
}
