import { isUtf8 } from 'node:buffer';
// Node 20's own TextDecoder reads Windows-1252 as Latin-1, which loses œ, € and curly apostrophes.
import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';

const SAMPLE_BYTES = 256 * 1024;
/** Signs that no word holds there. Read in the other's charset, "Renée" becomes "RenŽe" or "RenÈe". */
const MISREAD = /[a-z][À-ÞŠŽŸ]|[A-Z][À-ÞŠŽŸ][a-z]|[A-Za-z][\u0080-\u009f‡ˆ‰‹›]/g;

/** A byte order mark decides, if there is one. */
export function decodeText(bytes: Buffer, charset = ''): string {
  return legacyHookDecode(
    bytes,
    isUtf8(bytes) ? 'utf-8' : (normalizeEncoding(charset) ?? guessCharset(bytes)),
  );
}

/** Without saying so, Excel and Outlook save Windows-1252, and Excel on a Mac saves Mac Roman. */
function guessCharset(bytes: Buffer): string {
  const faultsIn = (charset: string): number =>
    legacyHookDecode(bytes.subarray(0, SAMPLE_BYTES), charset).match(MISREAD)?.length ?? 0;
  return faultsIn('macintosh') < faultsIn('windows-1252') ? 'macintosh' : 'windows-1252';
}
