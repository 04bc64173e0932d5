import { request, type IncomingMessage } from 'node:http';
import type { AnswerAt, BodyAt, Method } from './published-paths';

/** Calls the API by its published paths, as an outside program would. */
export function client(baseUrl: string, token?: string) {
  async function send(method: string, path: string, body?: unknown, headers: Record<string, string> = {}) {
    const isBytes = body instanceof Uint8Array;
    const content = body === undefined ? undefined : Buffer.from(isBytes ? body : JSON.stringify(body));
    const allHeaders = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(content && {
        'content-type': isBytes ? 'image/jpeg' : 'application/json',
        'content-length': content.length,
      }),
      ...headers,
    };
    // Not `fetch`, which takes several times the work, and the tests send tens of thousands of these.
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      request(baseUrl + path, { method, headers: allHeaders }, resolve)
        .on('error', reject)
        .end(content);
    });
    const bytes = Buffer.concat(await response.toArray());
    const isJson = response.headers['content-type']?.startsWith('application/json');
    const answer: any = isJson ? JSON.parse(String(bytes)) : bytes;
    return {
      status: response.statusCode!,
      headers: new Headers(response.headers as Record<string, string>),
      body: answer,
      code: answer.error?.code,
    };
  }

  function succeeding<M extends Method>(method: M) {
    return async <Path extends string>(
      path: Path,
      body?: BodyAt<M, Path>,
      headers?: Record<string, string>,
    ): Promise<AnswerAt<M, Path>> => {
      const reply = await send(method, path, body, headers);
      if (reply.status >= 300)
        throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
      return reply.body;
    };
  }

  return {
    /** Sends anything, and gives the whole reply. The others follow the contract, give the body, and throw on an error. */
    send,
    get: succeeding('GET'),
    post: succeeding('POST'),
    put: succeeding('PUT'),
    patch: succeeding('PATCH'),
    delete: succeeding('DELETE'),
  };
}
