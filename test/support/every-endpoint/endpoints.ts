import { creates, type Endpoint, type RequestPart } from '@tradesman/contract/api/endpoint';
import { features } from '@tradesman/server/all-features';
import * as z from 'zod';

export type RawRequest = Partial<Record<RequestPart, any>>;

export const ANY_ID = /\w{8}(-\w{4}){3}-\w{12}/;
export const PARTS: RequestPart[] = ['params', 'query', 'headers', 'body'];

// Reads go first and deletions last, so that each request finds something to work on. Operators judge things unedited.
const turnOf = ({ method, access }: Endpoint) =>
  [method === 'GET', access === 'operator', method !== 'DELETE', true].indexOf(true);
export const endpoints = features
  .flatMap(({ routes }) => routes.map(({ endpoint }) => endpoint))
  .sort((a, b) => turnOf(a) - turnOf(b));

// A no-show report needs a visit that is over, so `disagreements.test.ts` tests its repeats.
export const creatingEndpoints = endpoints.filter(
  (endpoint) => creates(endpoint) && !endpoint.path.endsWith('/no-show'),
);

export const nameOf = ({ method, path }: Endpoint) => `${method} ${path}`;

export function inputSchema(endpoint: Endpoint, part: RequestPart): any {
  return endpoint[part] && z.toJSONSchema(endpoint[part], { io: 'input' });
}

// No URL can carry half of a surrogate pair.
const asText = (value: unknown) =>
  Buffer.from(typeof value === 'string' ? value : (JSON.stringify(value) ?? '')).toString();

/** Sends a request exactly as given, however wrong it is. */
export async function call(
  server: { url: string },
  endpoint: Endpoint,
  { params, query, headers, body }: RawRequest,
  token?: string,
) {
  const path = endpoint.path.replaceAll(/:(\w+)/g, (_, name) => encodeURIComponent(asText(params[name])));
  const search = new URLSearchParams(
    Object.entries(query ?? {}).flatMap(([name, values]) =>
      [values ?? []].flat().map((value): [string, string] => [name, asText(value)]),
    ),
  );
  const response = await fetch(`${server.url}${path}?${search}`, {
    method: endpoint.method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && {
        'content-type': (Buffer.isBuffer(body) && endpoint.upload?.types[0]) || 'application/json',
      }),
      ...Object.fromEntries(
        Object.entries(headers ?? {}).map(([name, value]) => [
          name,
          asText(value).replaceAll(/[^ -~]/g, 'ÿ'),
        ]),
      ),
    },
    ...(body !== undefined && { body: Buffer.isBuffer(body) ? Buffer.from(body) : JSON.stringify(body) }),
  });
  const type = response.headers.get('content-type') ?? '';
  if (type.startsWith('application/json'))
    return { status: response.status, body: (await response.json()) as any };
  if (type.startsWith('text/html')) return { status: response.status, page: await response.text() };
  await (type.startsWith('text/event-stream') ? response.body?.cancel() : response.arrayBuffer());
  return { status: response.status };
}
