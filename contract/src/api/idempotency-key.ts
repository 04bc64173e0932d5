import * as z from 'zod';
import { creates, type Endpoint } from './endpoint';
import { line } from './fields';

const keyHeader = z.object({
  'idempotency-key': line(1, 255)
    .optional()
    .describe('A request that repeats it creates nothing, and answers with what the first one made.'),
});

export function withIdempotencyKey(endpoint: Endpoint): Endpoint {
  if (!creates(endpoint)) return endpoint;
  return { ...endpoint, headers: keyHeader.extend(endpoint.headers?.shape ?? {}) };
}
