import type { Endpoint, RequestPart } from '@tradesman/contract/api/endpoint';
import { faultsIn } from '@tradesman/contract/text/field-faults';
import { pickLanguage, type Language } from '@tradesman/contract/text/language';
import type { FastifyRequest } from 'fastify';
import { ApiError, notFound } from './api-error';

const PARTS: RequestPart[] = ['params', 'query', 'headers', 'body'];
const MAX_FAULTS_NAMED = 100;

export function languageOf(request: FastifyRequest): Language {
  return pickLanguage(request.headers['accept-language']?.split(',') ?? []);
}

/** Checks a request against its endpoint's schemas, naming every fault at once. */
export function readRequest(
  endpoint: Endpoint,
  request: FastifyRequest,
  language: Language,
): Partial<Record<RequestPart, unknown>> {
  const received: Partial<Record<RequestPart, unknown>> = {};
  const fields = new Map<string, string>();
  for (const part of PARTS) {
    const result = endpoint[part]?.safeParse(request[part] ?? {}, { error: faultsIn(language) });
    if (!result) continue;
    // A malformed id names nothing, just as an unknown one does.
    if (result.error && part === 'params') throw notFound();
    received[part] = result.data;
    for (const { path, message } of result.error?.issues.slice(0, MAX_FAULTS_NAMED) ?? []) {
      const field = path.join('.') || part;
      if (!fields.has(field)) fields.set(field, message);
    }
  }
  if (fields.size > 0) throw new ApiError('invalid', { fields: Object.fromEntries(fields) });
  if (endpoint.upload) received.body = request.body ?? Buffer.alloc(0);
  return received;
}
