import type { Translated } from '@tradesman/contract/text/language';

/**
 * Words and phrases, separated by commas, under how strongly they point to the trade:
 *
 * - 12 names the trade: "plumber".
 * - 6 names its work, whatever that is done to: "paint" the radiator.
 * - 4 belongs to this trade alone, 3 nearly always, 2 usually and 1 sometimes.
 *
 * An entry matches every word with the same stem, so "leak" covers "leaking". One that starts with `=` matches only
 * itself and its plural, for stems that would collide. A phrase wins over its own words, and articles in it are ignored.
 */
type Entries = Partial<Record<12 | 6 | 4 | 3 | 2 | 1, string>>;

/** A trade's entries by topic. A description and a service that share a topic fit each other. */
export interface Vocabulary {
  /** What the trade itself is called. These describe no job. */
  trade: Translated<Entries>;
  [topic: string]: Translated<Entries>;
}
