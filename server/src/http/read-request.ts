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

export function acceptsHtml(request: FastifyRequest): boolean {
  return request.headers.accept?.includes('text/html') ?? false;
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
    if (Buffer.isBuffer(request[part])) continue;
    const result = endpoint[part]?.safeParse(sentIn(request, part), { error: faultsIn(language) });
    if (!result) continue;
    // A malformed id names nothing, just as an unknown one does.
    if (result.error && part === 'params') throw notFound();
    received[part] = result.data;
    for (const { path, message } of result.error?.issues.slice(0, MAX_FAULTS_NAMED) ?? []) {
      // A fault inside a list is named twice: by the list's field, and by its own path.
      const names = [String(path[0] ?? part), path.join('.') || part];
      for (const name of names.filter((name) => !fields.has(name))) fields.set(name, message);
    }
  }
  if (fields.size > 0) throw new ApiError('invalid', { fields: Object.fromEntries(fields) });
  if (endpoint.upload) received.body ??= request.body ?? Buffer.alloc(0);
  return received;
}

function sentIn(request: FastifyRequest, part: RequestPart): unknown {
  const sent = request[part] ?? {};
  // A query string has no null, so a filter that is not set often comes as `trade=`.
  return part === 'query'
    ? Object.fromEntries(Object.entries(sent).filter(([, value]) => value !== ''))
    : sent;
}
