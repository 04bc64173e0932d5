import { isKeyWord } from './vocabulary';
import { fold, wordsOf } from './words';

const WHEREABOUTS = / \(|\/|[ -](?:am|an|auf|bei|im|in|ob|vor|by|on|under|upon|en|les|lez|sous|sur)[ -]/;

/** The words of a town's name without its river or region, if it has one: Frankfurt, Newcastle, Aix. */
export function shortNameOf(town: string): string[] | undefined {
  const plain = fold(town);
  const end = plain.search(WHEREABOUTS);
  if (end < 0) return undefined;
  const words = wordsOf(plain.slice(0, end));
  return words.some(isKeyWord) ? words : undefined;
}
