import { PassThrough, type Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { dataRightsApi } from '@tradesman/contract/api/data-rights';
import { MINUTE } from '@tradesman/contract/rules/durations';
import type { Translated } from '@tradesman/contract/text/language';
import pLimit from 'p-limit';
import { inTurn } from '../../db/in-turn';
import { ApiError } from '../../http/api-error';
import type { Call } from '../../http/route';
import type { PersonalTable } from './personal-tables';

type ExportCall = Call<typeof dataRightsApi.export>;

const CHUNK_LENGTH = 64 * 1024;
const MAX_TIME = 5 * MINUTE;

// All of a server's exports share one turn, and so one connection. It is given up after each chunk, so a slow
// reader never holds it.
const oneAtATime = pLimit(1);

const UNDER_WAY: Translated = {
  en: 'Your last export is still being sent. Try again when it has finished.',
  fr: 'Votre dernier export est encore en cours d’envoi. Réessayez quand il sera terminé.',
};

/** Reads the export only as fast as it is sent. An account's exports follow one another. */
export function streamExport(call: ExportCall, tables: PersonalTable[]): Readable {
  const body = new PassThrough();
  const send = (): Promise<void> =>
    // A failure destroys the body, and Fastify then answers with the error or cuts the reply short.
    pipeline(inChunks(exportJson(call, tables)), body, { signal: AbortSignal.timeout(MAX_TIME) }).catch(
      () => {},
    );
  inTurn(`export ${call.caller.id}`, send).catch(() =>
    body.destroy(new ApiError('rate_limited', { message: UNDER_WAY, retryAfterSeconds: 30 })),
  );
  return body;
}

async function* inChunks(pieces: AsyncIterator<string>): AsyncIterable<string> {
  async function readChunk(): Promise<string> {
    let chunk = '';
    while (chunk.length < CHUNK_LENGTH) {
      const piece = await pieces.next();
      if (piece.done) break;
      chunk += piece.value;
    }
    return chunk;
  }

  let chunk;
  while ((chunk = await oneAtATime(readChunk))) yield chunk;
}

async function* exportJson({ db, caller, now }: ExportCall, tables: PersonalTable[]): AsyncGenerator<string> {
  yield `{"exportedAt":"${now.toISOString()}"`;
  for (const table of tables) {
    yield `,"${table.name}":`;
    yield* toJson(await table.export(db, caller.id, now));
  }
  yield '}';
}

async function* toJson(value: unknown): AsyncIterable<string> {
  let separator = '';
  if (isPaged(value)) {
    yield '[';
    for await (const item of value) {
      yield separator + JSON.stringify(item);
      separator = ',';
    }
    yield ']';
  } else if (value && Object.values(value).some(isPaged)) {
    yield '{';
    for (const [name, field] of Object.entries(value)) {
      yield `${separator}"${name}":`;
      yield* toJson(field);
      separator = ',';
    }
    yield '}';
  } else {
    yield JSON.stringify(value ?? null);
  }
}

function isPaged(value: unknown): value is AsyncIterable<unknown> {
  return Symbol.asyncIterator in Object(value);
}
