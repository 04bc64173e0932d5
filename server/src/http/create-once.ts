import { createHash, randomUUID } from 'node:crypto';
import type { KeyHeader } from '@tradesman/contract/api/endpoint';
import { sqlState, UNIQUE_VIOLATION } from '../db/driver';
import { ApiError } from './api-error';

/** Given to the handler of an endpoint that `creates` something. */
export interface Creation {
  headers: KeyHeader;
  /** For the row that it adds. Every repeat of a request is given the same one. */
  newId: string;
}

/** No key or answer is stored: the row's own id shows that its request has been carried out. */
export function newIdFor(
  callerId: string,
  path: string,
  { params, headers, body }: { params?: unknown; headers?: unknown; body?: unknown },
): string {
  const key = (headers as KeyHeader)['idempotency-key'];
  if (!key) return randomUUID();
  const hash = createHash('sha256').update(JSON.stringify([callerId, path, params, key]));
  // A photo is cached and reported by its id, which must therefore never come to name other bytes.
  if (Buffer.isBuffer(body)) hash.update(body);
  // A UUID of version 8, which RFC 9562 leaves to applications.
  return hash.digest('hex').replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/**
 * Makes a handler safe to repeat. `create` must store `newId` in the same transaction as all else that it does.
 * A repeat then fails, on that id or on a rule such as a limit, and `findMade` reads the row as it now stands.
 */
export function createOnce<Call extends Creation, Made>(
  create: (call: Call) => Promise<Made>,
  findMade: (call: Call) => Promise<Made | undefined>,
): (call: Call) => Promise<Made> {
  return async (call) => {
    try {
      return await create(call);
    } catch (error) {
      const wasRefused = error instanceof ApiError || sqlState(error) === UNIQUE_VIOLATION;
      const made = wasRefused && call.headers['idempotency-key'] ? await findMade(call) : undefined;
      if (made === undefined) throw error;
      return made;
    }
  };
}
