import { SERVER_TIME_HEADER, type Answer, type Endpoint, type Sent } from '@tradesman/contract/api/endpoint';
import type { ErrorCode, ErrorReply } from '@tradesman/contract/api/errors';
import { MINUTE, SECOND } from '@tradesman/contract/rules/durations';
import { ERROR_MESSAGES } from '@tradesman/contract/text/error-messages';
import type { Language } from '@tradesman/contract/text/language';
import type { Network } from '../device/network';

/** A refusal by the server, or no answer from it. Its message is fit to show. */
export class ApiFailure extends Error {
  constructor(
    readonly code: ErrorCode | 'unreachable',
    message: string,
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
  }
}

export function failedWith(error: unknown, ...codes: ApiFailure['code'][]): error is ApiFailure {
  return error instanceof ApiFailure && codes.includes(error.code);
}

/** `fetchWith` takes the place of the network's own fetch, for an upload. */
export type Api = <E extends Endpoint>(
  endpoint: E,
  sent: Sent<E>,
  fetchWith?: Network['fetch'],
) => Promise<Answer<E>>;

interface ClientOptions {
  serverUrl: string;
  network: Network;
  token: string | undefined;
  language: Language;
  unreachableMessage: string;
  onServerTime: (instant: string) => void;
  onTokenRefused: () => void;
}

interface Parts {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | null | undefined>;
  headers?: Record<string, string>;
  body?: unknown;
}

const TIMEOUT = 20 * SECOND;
// An archive can hold years of PDFs, each drawn as it is sent.
const ARCHIVE_TIMEOUT = 15 * MINUTE;

export function createClient(options: ClientOptions): Api {
  return async <E extends Endpoint>(
    endpoint: E,
    sent: Sent<E>,
    fetchWith = options.network.fetch,
  ): Promise<Answer<E>> => {
    const askedAt = Date.now();
    const { response, answer } = await exchange(options, endpoint, sent as Parts, fetchWith);
    const serverTime = response.headers.get(SERVER_TIME_HEADER);
    // A reply that waited while the phone slept gives a time that has long passed.
    if (serverTime && Date.now() - askedAt < TIMEOUT) options.onServerTime(serverTime);
    if (response.ok) return answer as Answer<E>;

    // A proxy in front of a stopped server answers with a page of its own.
    const { error } = answer as Partial<ErrorReply>;
    if (!error?.code) throw new ApiFailure('unavailable', ERROR_MESSAGES.unavailable[options.language]);
    if (error.code === 'unauthenticated') options.onTokenRefused();
    throw new ApiFailure(error.code, error.message, error.fields);
  };
}

async function exchange(
  { serverUrl, token, language, unreachableMessage }: ClientOptions,
  endpoint: Endpoint,
  parts: Parts,
  fetchWith: Network['fetch'],
): Promise<{ response: Response; answer: unknown }> {
  const timeout = new AbortController();
  const patience = endpoint.produces === 'application/zip' ? ARCHIVE_TIMEOUT : TIMEOUT;
  const timer = setTimeout(() => timeout.abort(), patience);
  try {
    const response = await fetchWith(serverUrl + pathOf(endpoint, parts), {
      method: endpoint.method,
      headers: {
        'accept-language': language,
        ...(token && { authorization: `Bearer ${token}` }),
        ...(parts.body !== undefined && { 'content-type': 'application/json' }),
        ...parts.headers,
      },
      body: JSON.stringify(parts.body),
      signal: timeout.signal,
    });
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    return {
      response,
      answer: isJson ? await response.json() : new Uint8Array(await response.arrayBuffer()),
    };
  } catch {
    throw new ApiFailure('unreachable', unreachableMessage);
  } finally {
    clearTimeout(timer);
  }
}

function pathOf({ path }: Endpoint, { params = {}, query = {} }: Parts): string {
  const search = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined && value !== null) search.set(name, String(value));
  }
  const filled = path.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(params[name] ?? ''));
  return [filled, search.toString()].filter(Boolean).join('?');
}
