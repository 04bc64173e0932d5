import { SERVER_TIME_HEADER } from '@tradesman/contract/api/endpoint';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { notFound } from './api-error';
import { bindRoute } from './bind-route';
import type { Route } from './route';
import { sendError } from './send-error';

const MAX_JSON_BYTES = 64 * 1024;

export function createHttp(context: Context, routes: Route[]): FastifyInstance {
  const http = Fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    // Fastify's own lines hold whole URLs, and ours carry addresses and positions.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BYTES,
    frameworkErrors: sendError,
  });
  http.decorateRequest('caller', null);
  http.setErrorHandler(sendError);
  http.setNotFoundHandler((request, reply) => sendError(notFound(), request, reply));
  acceptOnlyJson(http);

  http.addHook('onRequest', (_request, reply, done) => {
    reply.header(SERVER_TIME_HEADER, context.clock.now().toISOString());
    reply.header('cache-control', 'no-store');
    done();
  });
  http.addHook('onResponse', ({ method, routeOptions, log }, reply, done) => {
    log.info(
      { method, route: routeOptions.url, status: reply.statusCode, ms: Math.round(reply.elapsedTime) },
      'request',
    );
    done();
  });

  for (const route of routes) bindRoute(http, context, route);
  return http;
}

function acceptOnlyJson(http: FastifyInstance): void {
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.removeAllContentTypeParsers();
  http.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    // Many clients declare JSON on every request, even one with nothing to send.
    if (body === '') done(null, undefined);
    else void parseJson(request, body, done);
  });
}
