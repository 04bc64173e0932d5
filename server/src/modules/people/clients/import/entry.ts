import { MAX_CLIENTS } from '@tradesman/contract/api/clients';
import type { SkipCause } from '@tradesman/contract/rules/client-files';
import { TOO_MANY_ROWS, unreadable } from './wording';

/** A row or a card as the file has it, with nothing checked yet. */
export interface Entry {
  row: number;
  fault?: SkipCause;
  name: string;
  company: string;
  /** The best to ring comes first. */
  phones: string[];
  emails: string[];
  address: string;
  note: string;
}

export function addEntry(entries: Entry[], entry: Entry): void {
  if (entries.push(entry) > MAX_CLIENTS) throw unreadable(TOO_MANY_ROWS);
}
