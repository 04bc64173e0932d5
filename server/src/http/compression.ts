import { randomBytes, randomInt } from 'node:crypto';
import { constants } from 'node:zlib';
import type { FastifyCompressOptions } from '@fastify/compress';
import type { Endpoint } from '@tradesman/contract/api/endpoint';
import type { onSendHookHandler, RouteShorthandOptions } from 'fastify';

// A reply of a packet or two would arrive no sooner.
const SMALLEST_BYTES = 2048;
const MOST_PADDING = 512;
const JSON_WHITE_SPACE = Buffer.from(' \t\n\r');

export const COMPRESSION: FastifyCompressOptions = {
  encodings: ['br', 'gzip'],
  threshold: SMALLEST_BYTES,
  // The quickest settings already take nine tenths off JSON, in less time than a trip to the thread pool.
  brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
  zlibOptions: { level: 1 },
  syncThreshold: 128 * 1024,
  // Each route asks for it, and a compressed request stays refused.
  global: false,
};

/**
 * The size of a compressed reply tells an eavesdropper whether text that they planted in it matches a secret beside it
 * (BREACH). So only reads are compressed, which leaves out the answers that hand over a token, and no private file or page.
 */
export function compressionOf({ method, produces, compressed = !produces }: Endpoint): RouteShorthandOptions {
  if (method !== 'GET' || !compressed) return { compress: false };
  return { compress: {}, ...(!produces && { onSend: blurSize }) };
}

/** An account's reads still hold one person's door code beside another's words. Noise hides the byte that a right guess saves. */
const blurSize: onSendHookHandler = ({ caller, headers }, _reply, json, done) => {
  const mayLeak =
    caller &&
    headers['accept-encoding'] &&
    typeof json === 'string' &&
    Buffer.byteLength(json) >= SMALLEST_BYTES;
  done(null, mayLeak ? json + randomWhiteSpace() : json);
};

function randomWhiteSpace(): string {
  return String.fromCharCode(
    ...randomBytes(randomInt(MOST_PADDING)).map((byte) => JSON_WHITE_SPACE.readUInt8(byte % 4)),
  );
}
