import { randomUUID } from 'node:crypto';
import type { Answer, Endpoint, Sent } from '@tradesman/contract/api/endpoint';
import type { Clock } from '@tradesman/server/adapters/clock';
import { features } from '@tradesman/server/all-features';
import type { Db } from '@tradesman/server/db/schema';
import { ApiError } from '@tradesman/server/http/api-error';
import { readRequest } from '@tradesman/server/http/read-request';
import type { FastifyRequest } from 'fastify';

type Parts<E extends Endpoint> = E extends { upload: object } ? { body: Buffer } : Omit<Sent<E>, 'headers'>;

export interface Actor {
  id: string;
  send: <E extends Endpoint>(endpoint: E, parts: Parts<E>, at?: Date) => Promise<Answer<E>>;
}

const routes = features.flatMap((feature) => feature.routes);

const hooks = {
  afterDiaryChange: features.flatMap((feature) => feature.afterDiaryChange ?? []),
  afterProblemStep: features.flatMap((feature) => feature.afterProblemStep ?? []),
};

/** Runs the API's own checks and operations as someone, with no session and at any time. */
export function actor(db: Db, id: string, clock: Clock): Actor {
  return {
    id,
    async send({ method, path }, parts: unknown, now = clock.now()) {
      const route = routes.find(({ endpoint }) => endpoint.method === method && endpoint.path === path);
      if (!route) throw new Error(`The server has no ${method} ${path}.`);
      const { language, ...caller } = await db
        .selectFrom('users')
        .select(['id', 'role', 'isOperator', 'language'])
        .where((is) => is.and({ id, deletionRequestedAt: null, suspensionReason: null }))
        .executeTakeFirstOrThrow(() => new ApiError('forbidden'));
      const received = readRequest(route.endpoint, parts as FastifyRequest, language);
      const call = { ...hooks, ...received, db, caller, language, now, newId: randomUUID() };
      return route.handle(call as never) as never;
    },
  };
}

/** For `catch`. The developer may have done something that makes the product refuse the demo's next step. */
export function keepRefusal(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  throw error;
}
