import { Readable } from 'node:stream';
import { creates, HTML, needsToken } from '@tradesman/contract/api/endpoint';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import type { Context } from '../context';
import { admit, type Caller } from './access';
import { callerNetwork } from './caller-network';
import { compressionOf } from './compression';
import { newIdFor } from './create-once';
import { countAgainstLimit, networkLimitOf } from './rate-limit';
import { languageOf, readRequest } from './read-request';
import { successStatus, type Route } from './route';
import { sendPageError } from './send-error';
import { acceptUploads } from './uploads';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
  interface FastifyContextConfig {
    maxJsonBytes?: number;
  }
}

/** A request's way through the server: access, rate limit, schemas, the handler, and the answer's schema. */
export function bindRoute(http: FastifyInstance, context: Context, { endpoint, handle }: Route): void {
  const { db, clock, settings } = context;
  const limit = settings.limitRequestRates ? endpoint.rateLimit : undefined;
  const networkLimit = settings.limitRequestRates ? networkLimitOf(endpoint) : undefined;
  const status = successStatus(endpoint);
  let answer: z.ZodType | undefined;

  // People who type a page's address, and some programs that pass it on, end it with a slash.
  if (endpoint.produces === HTML && endpoint.method === 'GET')
    http.get(`${endpoint.path}/`, ({ url }, reply) => reply.redirect(url.replace(/\/(?=\?|$)/, ''), 301));

  http.register(async (scope) => {
    if (endpoint.upload) acceptUploads(scope, endpoint.upload, { orJson: !!endpoint.body });
    scope.route({
      method: endpoint.method,
      url: endpoint.path,
      ...compressionOf(endpoint),
      errorHandler: endpoint.produces === HTML ? sendPageError : undefined,
      bodyLimit: endpoint.upload?.maxBytes ?? endpoint.maxJsonBytes,
      config: { maxJsonBytes: endpoint.maxJsonBytes },
      // Before the body is read, so that a stranger cannot make us hold one.
      async onRequest(request) {
        const { authorization } = request.headers;
        // A token that has ended is refused even where none is needed, so that its device learns of it.
        if (needsToken(endpoint) || (endpoint.access === 'guest' && authorization))
          request.caller = await admit(db, endpoint, authorization, clock.now(), limit);
      },
      async handler(request, reply) {
        const language = languageOf(request);
        const received = readRequest(endpoint, request, language);
        const now = clock.now();
        // Many people share a network's allowance, so a request that the schemas refuse uses none of it.
        if (networkLimit && !request.caller) {
          const key = `${endpoint.method} ${endpoint.path} ${callerNetwork(request)}`;
          await countAgainstLimit(db, key, networkLimit, now);
        }

        const { caller } = request;
        const newId = caller && creates(endpoint) ? newIdFor(caller.id, endpoint.path, received) : undefined;
        const call = { ...context, ...received, caller, newId, now, language, request, reply };
        reply.status(status);
        const result = await handle(call as never);
        if (reply.sent) return reply;
        if (endpoint.produces) return reply.type(endpoint.produces).send(result);
        if (result instanceof Readable) return reply.type('application/json; charset=utf-8').send(result);
        answer ??= endpoint.response && z.compile(endpoint.response);
        // Parsing drops every field that the schema does not list.
        return reply.send(answer?.parse(result));
      },
    });
  });
}
