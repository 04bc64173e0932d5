import type { User } from '@tradesman/contract/api/account';
import type { ContentKind } from '@tradesman/contract/text/content-kinds';
import type { AlsoChange } from './db/change-diary';
import type { Db, Trx } from './db/schema';

/** One text or photo that a user has put before another. */
export interface Item {
  kind: ContentKind;
  /** The photo, or the row that holds the text. */
  id: string;
  /** Null for a photo. */
  text: string | null;
}

/** What one person has put into a profile, a booking or anything else that can be reported. */
export interface Content {
  authorId: string;
  /** Whom it was written to or about. */
  otherPartyId: string | null;
  items: Item[];
}

/** Reads no more than the viewer can see. */
export type ReadContent = (
  db: Db,
  sought: { targetId: string; viewerId: string },
  now: Date,
) => Promise<Content | undefined>;

export interface Removal extends Item {
  author: Pick<User, 'id' | 'role' | 'language'>;
  reason: string | undefined;
  alsoChange: AlsoChange;
}

/** Runs inside a `changeDiary` of its author, and of the tradesperson concerned. */
export type RemoveItem = (trx: Trx, removal: Removal, now: Date) => Promise<unknown>;

/** Takes a photo out of the rows that hold it, for an operator or for its owner. */
export type DetachPhoto = (trx: Trx, photo: { id: string; author: { id: string } }) => Promise<unknown>;

/** Leaves out the empty ones, and repeats. */
export function textItems(kind: ContentKind, id: string, ...texts: (string | null)[]): Item[] {
  return [...new Set(texts)].filter((text) => text?.trim()).map((text) => ({ kind, id, text }));
}

export function photoItems(kind: ContentKind, ...ids: (string | null | undefined)[]): Item[] {
  return ids.flatMap((id) => (id ? { kind, id, text: null } : []));
}
