import type * as z from 'zod';
import type { Role } from '../rules/roles';

/** `anyone` ignores a token. `guest` needs none either, but takes one if there is one. */
export type Access = 'anyone' | 'guest' | 'signed_in' | Role | 'operator';

/** One route of the API. It drives the server's checks, the OpenAPI document, the typed client and the forms. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each of `params`. */
  path: `/${string}`;
  summary: string;
  access: Access;
  /** A suspended account can only read, unless this is set. */
  openToSuspended?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** Named in lower case. */
  headers?: z.ZodObject;
  body?: z.ZodType;
  /** For a body that can be within its own limits and still over the usual 64 kB. */
  maxJsonBytes?: number;
  /** For a body of raw bytes. With `body` as well, a caller sends either. */
  upload?: Upload;
  /** Counted by account, or without one by network address: see `networkLimitOf`. */
  rateLimit?: RateLimit;
  /** Defaults to 200, or to 204 when there is nothing to answer. 201 says that it `creates` something. */
  status?: 201 | 202;
  response?: z.ZodType;
  /** The media type of an answer that is not JSON. */
  produces?: string;
  /** Whether a large answer to a GET is compressed. By default only JSON is: set it for a page that holds no secret. */
  compressed?: boolean;
}

export interface Upload {
  /** Media types. */
  types: readonly string[];
  maxBytes: number;
}

export interface RateLimit {
  max: number;
  seconds: number;
}

/** A feature's endpoints by name. Declare with `satisfies`, which keeps each one's exact types. */
export type Endpoints = Record<string, Endpoint>;

export type RequestPart = 'params' | 'query' | 'headers' | 'body';

export type Creating = { status: 201; access: Exclude<Access, 'anyone' | 'guest'> };
export type KeyHeader = { 'idempotency-key'?: string };

export function needsToken({ access }: Endpoint): boolean {
  return access !== 'anyone' && access !== 'guest';
}

/** Whatever creates something for an account takes an `Idempotency-Key`, which makes it safe to repeat. */
export function creates(endpoint: Endpoint): boolean {
  return endpoint.status === 201 && needsToken(endpoint);
}

/** What a caller sends. */
export type Sent<E extends Endpoint> = { [Part in keyof E & RequestPart]: z.input<E[Part]> };

/** The same once checked, with its defaults filled in. */
export type Received<E extends Endpoint> = { [Part in keyof E & RequestPart]: z.output<E[Part]> };

export type Answer<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E['response']>
  : E extends { produces: string }
    ? Uint8Array<ArrayBuffer>
    : void;

/** What an endpoint `produces` when it is a page. */
export const HTML = 'text/html; charset=utf-8';

/** Every reply carries the server's clock, which the app trusts over the device's. */
export const SERVER_TIME_HEADER = 'x-server-time';
