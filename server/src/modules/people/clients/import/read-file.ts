import { getBOMEncoding } from '@exodus/bytes/encoding.js';
import type { ImportReport } from '@tradesman/contract/api/clients';
import { decodeText } from './decode-text';
import type { Entry } from './entry';
import { readTable } from './read-table';
import { readVcards } from './read-vcards';
import { NOBODY_IN_IT, NOT_TEXT, unreadable } from './wording';

export type ClientsFile = Pick<ImportReport, 'format' | 'unusedColumns'> & { entries: Entry[] };

/** Phones and browsers label files loosely, so the bytes decide which kind it is. */
export async function readFile(sent: Buffer): Promise<ClientsFile> {
  const bytes = getBOMEncoding(sent) ? Buffer.from(decodeText(sent)) : sent;
  const start = bytes.toString('latin1', 0, 4096);
  if (start.trim() === '') throw unreadable(NOBODY_IN_IT);
  if (start.includes('\0')) throw unreadable(NOT_TEXT);
  return /^[ \t]*BEGIN:VCARD/im.test(start)
    ? { format: 'vcard', unusedColumns: [], entries: await readVcards(bytes) }
    : { format: 'csv', ...(await readTable(decodeText(bytes))) };
}
