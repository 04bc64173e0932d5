import { isUtf8 } from 'node:buffer';
// Node 20's own TextDecoder reads Windows-1252 as Latin-1, which loses œ, € and curly apostrophes.
import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';

/** By its byte order mark, or else its named charset. Excel and Outlook save Windows-1252 with neither. */
export function decodeText(bytes: Buffer, charset = ''): string {
  return legacyHookDecode(bytes, normalizeEncoding(charset) ?? (isUtf8(bytes) ? 'utf-8' : 'windows-1252'));
}
