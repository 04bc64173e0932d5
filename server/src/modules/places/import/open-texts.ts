import { createReadStream } from 'node:fs';
import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import split from 'split2';
import yauzl from 'yauzl';

/** A file, or one of the files in an archive. */
export interface Text {
  name: string;
  lines: AsyncIterable<string>;
}

const MAX_LINE_LENGTH = 1_000_000;
// A carriage return at the end of a chunk may yet be followed by a line feed.
const LINE_END = /\r*\n|\r(?=[^\r\n])/;
const DATA_FILE = /^(?!__MACOSX\/).*\.(csv|tsv|txt|geojson|geojsonl|jsonl?|ndjson)(\.gz)?$/i;

async function* decode(bytes: AsyncIterable<Buffer>): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const chunk of bytes) yield decoder.decode(chunk, { stream: true });
}

function linesOf(name: string, stored: Readable): AsyncIterable<string> {
  // A failure anywhere destroys the last stream, whose reader then throws it.
  const ignore = (): void => {};
  const bytes = /\.gz$/i.test(name) ? pipeline(stored, createGunzip({ chunkSize: 65_536 }), ignore) : stored;
  return pipeline(bytes, decode, split(LINE_END, { maxLength: MAX_LINE_LENGTH }), ignore);
}

export async function* openTexts(path: string): AsyncGenerator<Text> {
  if (!/\.zip$/i.test(path)) {
    yield { name: path, lines: linesOf(path, createReadStream(path)) };
    return;
  }
  const archive = await yauzl.openPromise(path);
  for await (const entry of archive.eachEntry()) {
    if (!DATA_FILE.test(entry.fileName)) continue;
    const lines = linesOf(entry.fileName, await archive.openReadStreamPromise(entry));
    yield { name: `${path} (${entry.fileName})`, lines };
  }
}
