import type { Readable } from 'node:stream';
import type { Answer, Creating, Endpoint, Received } from '@tradesman/contract/api/endpoint';
import { withIdempotencyKey } from '@tradesman/contract/api/idempotency-key';
import type { Language } from '@tradesman/contract/text/language';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import type { Caller } from './access';
import type { Creation } from './create-once';

type OrBytes<Parts> = Omit<Parts, 'body'> & { body: Buffer | Parts[keyof Parts & 'body'] };

/** What a handler is given: the checked request, who sent it and when, and the server's context. */
export type Call<E extends Endpoint> = Context &
  (E extends { upload: object } ? OrBytes<Received<E>> : Received<E>) &
  (E extends Creating ? Creation : unknown) &
  (E extends { access: 'anyone' }
    ? unknown
    : { caller: E['access'] extends 'guest' ? Caller | null : Caller }) & {
    now: Date;
    language: Language;
    request: FastifyRequest;
    reply: FastifyReply;
  };

/** A stream is sent as it comes, unchecked. */
type Result<E extends Endpoint> =
  | Readable
  | (E extends { produces: string } ? string | Buffer | void : Answer<E>);

export interface Route {
  endpoint: Endpoint;
  handle: (call: never) => Promise<unknown>;
}

export function route<E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<NoInfer<E>>) => Promise<Result<NoInfer<E>>>,
): Route {
  return { endpoint: withIdempotencyKey(endpoint), handle };
}

export function successStatus({ status, response, produces }: Endpoint): number {
  return status ?? (response || produces ? 200 : 204);
}
