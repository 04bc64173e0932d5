import { HTML } from '@tradesman/contract/api/endpoint';
import { ERROR_STATUS, type ErrorReply } from '@tradesman/contract/api/errors';
import { ERROR_MESSAGES } from '@tradesman/contract/text/error-messages';
import type { Translated } from '@tradesman/contract/text/language';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { sqlState } from '../db/driver';
import { DatabaseUnavailable } from '../db/unavailable';
import { noticePage } from '../html/notice-page';
import { renderPage } from '../html/render-page';
import { ApiError, invalidField, notFound } from './api-error';
import { acceptsHtml, languageOf } from './read-request';

const UNREADABLE_BODY: Translated = {
  en: 'The request’s body is cut short or is not valid JSON.',
  fr: 'Le corps de la requête est incomplet ou n’est pas du JSON valide.',
};

const OPEN_APP: Translated = { en: 'Open the app', fr: 'Ouvrir l’application' };

export function sendError(thrown: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const error = prepareError(thrown, request, reply);
  reply.type('application/json').send({ error });
}

/** Someone who opened a page is told in a page. */
export function sendPageError(thrown: unknown, request: FastifyRequest, reply: FastifyReply): void {
  if (!acceptsHtml(request)) return sendError(thrown, request, reply);
  const { message } = prepareError(thrown, request, reply);
  const language = languageOf(request);
  const link = { label: OPEN_APP[language], url: '/app/' };
  reply.type(HTML).send(renderPage(reply, language, noticePage({ title: message, link })));
}

/** Logs what needs it, sets the status and headers, and words the error. */
function prepareError(thrown: unknown, request: FastifyRequest, reply: FastifyReply): ErrorReply['error'] {
  const { code, details } = toApiError(thrown);
  if (code === 'internal')
    request.log.error({ err: thrown, route: request.routeOptions.url }, 'request failed');
  if (code === 'unavailable') request.log.warn({ err: thrown }, 'unavailable');

  const language = languageOf(request);
  const error: ErrorReply['error'] = { code, message: (details.message ?? ERROR_MESSAGES[code])[language] };
  for (const [field, message] of Object.entries(details.fields ?? {})) {
    (error.fields ??= {})[field] = typeof message === 'string' ? message : message[language];
  }
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  reply.status(ERROR_STATUS[code]);
  return error;
}

function toApiError(thrown: unknown): ApiError {
  if (thrown instanceof ApiError) return thrown;
  if (thrown instanceof DatabaseUnavailable) return new ApiError('unavailable');
  // A deadlock or serialization failure changed nothing, and will very likely pass if sent again.
  if (sqlState(thrown)?.startsWith('40')) return new ApiError('busy');

  const { code, statusCode } = thrown as Partial<FastifyError>;
  if (code === 'FST_ERR_BAD_URL' || statusCode === 404 || statusCode === 414) return notFound();
  if (statusCode === 413) return new ApiError('too_large');
  if (statusCode === 415) return new ApiError('unsupported_type');
  if (statusCode && statusCode < 500) return invalidField('body', UNREADABLE_BODY);
  return new ApiError('internal');
}
