import { isUtf8 } from 'node:buffer';
// Node 20's own TextDecoder reads Windows-1252 as Latin-1, which loses œ, € and curly apostrophes.
import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';

/** A byte order mark decides, if there is one. Excel and Outlook save Windows-1252 without saying so. */
export function decodeText(bytes: Buffer, charset = ''): string {
  return legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : (normalizeEncoding(charset) ?? 'windows-1252'));
}
