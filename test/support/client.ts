import type { AnswerAt, BodyAt, Method } from './published-paths';

/** Calls the API by its published paths, as an outside program would. */
export function client(baseUrl: string, token?: string) {
  async function send(method: string, path: string, body?: unknown, headers: Record<string, string> = {}) {
    const isBytes = body instanceof Uint8Array;
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': isBytes ? 'image/jpeg' : 'application/json' }),
        ...headers,
      },
      ...(body !== undefined && { body: isBytes ? Buffer.from(body) : JSON.stringify(body) }),
    });
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    const answer: any = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body: answer, code: answer.error?.code };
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
