import fastifyCompress from '@fastify/compress';
import { SERVER_TIME_HEADER } from '@tradesman/contract/api/endpoint';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
} from 'fastify';
import type { Context, Settings } from '../context';
import { ApiError, notFound } from './api-error';
import { bindRoute } from './bind-route';
import { COMPRESSION } from './compression';
import { closePromptly, connectionOptions, hearOutRefusedBodies } from './connections';
import { openApiDocument } from './openapi';
import type { Route } from './route';
import { sendError, sendPageError } from './send-error';

const MAX_JSON_BYTES = 64 * 1024;

export function createHttp(context: Context, routes: Route[]): FastifyInstance {
  const headers = standingHeaders(context.settings);
  const addHeaders = (reply: FastifyReply): FastifyReply =>
    reply.header(SERVER_TIME_HEADER, context.clock.now().toISOString()).headers(headers);

  const http = Fastify({
    ...connectionOptions(context.settings),
    loggerInstance: context.log as FastifyBaseLogger,
    // Fastify's own lines hold whole URLs, and ours carry addresses and positions.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BYTES,
    // These come before any hook.
    frameworkErrors: (error, request, reply) => sendPageError(error, request, addHeaders(reply)),
  });
  http.decorateRequest('caller', null);
  http.setErrorHandler(sendError);
  http.setNotFoundHandler((request, reply) => sendPageError(notFound(), request, reply));
  acceptOnlyJson(http);
  hearOutRefusedBodies(http);
  closePromptly(http);
  http.register(fastifyCompress, COMPRESSION);

  http.addHook('onRequest', (_request, reply, done) => {
    addHeaders(reply);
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
  let document: string | undefined;
  http.register(async (scope) => {
    scope.get('/openapi.json', { compress: {} }, (_request, reply) => {
      document ??= JSON.stringify(openApiDocument(routes.map(({ endpoint }) => endpoint)));
      return reply.type('application/json').send(document);
    });
  });
  return http;
}

function standingHeaders({ tls, trustedProxies }: Settings): Record<string, string> {
  return {
    'cache-control': 'no-store',
    'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
    'x-content-type-options': 'nosniff',
    ...((tls ?? trustedProxies) && { 'strict-transport-security': 'max-age=31536000; includeSubDomains' }),
  };
}

function acceptOnlyJson(http: FastifyInstance): void {
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.removeAllContentTypeParsers();
  // Many clients declare a type on every request, even one with nothing to send.
  http.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    const { maxJsonBytes = MAX_JSON_BYTES } = request.routeOptions.config;
    if (body === '') done(null, undefined);
    // A route that also takes a file lets a far larger body in.
    else if (body.length > maxJsonBytes) done(new ApiError('too_large'));
    else void parseJson(request, body, done);
  });
  http.addContentTypeParser<string>('*', { parseAs: 'string' }, ({ is404 }, body, done) =>
    done(body === '' || is404 ? null : new ApiError('unsupported_type')),
  );
}
