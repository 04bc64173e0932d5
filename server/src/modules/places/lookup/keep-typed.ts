import type { PlaceFeature } from '@tradesman/contract/api/places';
import type { Language, Translated } from '@tradesman/contract/text/language';
import { inOrdinaryCapitals } from '../text/capitals';
import { fold } from '../text/words';
import type { Explanation } from './explanation';
import { spanOf } from './match-words';
import { blankOut, type Extras } from './read-extras';
import type { QueryWord } from './read-query';

export interface Typed extends Extras {
  query: QueryWord[];
}

export type Kept = Partial<Pick<PlaceFeature['properties'], 'line' | 'city' | 'flat' | 'flatLabel'>>;

const FLAT: Translated = { en: 'Flat', fr: 'Appt' };

/** Closes the gaps that are left where words were taken out. */
function tidy(text: string): string {
  return text
    .replace(/\s*(?:,\s*)+/g, ', ')
    .replace(/\s+/g, ' ')
    .replace(/^[-/, ]+|[-, ]+$/g, '');
}

/** All that was typed, with the town's name in place of what stood for it: "10 Mill Road, Lond". */
export function lineInTown({ withoutFlat, query }: Typed, explanation: Explanation, shownName: string): Kept {
  const { name, likenesses, place } = explanation;
  if (query.every(({ role }, at) => likenesses[at] || role === 'link')) return {};
  const [first, last] = spanOf(name).map((at) => query[at]);
  if (!first || !last) return { line: tidy(withoutFlat) };
  // A map app reads this line, so "Valencia" must not be translated into Valence, which is also in France.
  const wasTypedAsShown = fold(shownName).startsWith(fold(withoutFlat.slice(first.from, last.to)));
  const city = wasTypedAsShown ? shownName : inOrdinaryCapitals(place.name, place.countryCode);
  const before = withoutFlat.slice(0, first.from);
  const followsPostcode = query[query.indexOf(first) - 1]?.postcode ?? /\d{4} *$/.test(before);
  return { city, line: tidy(`${before}${followsPostcode ? ' ' : ','}${city} ${withoutFlat.slice(last.to)}`) };
}

/** The street's name, with the number and the house's name that were typed beside it. */
export function lineInStreet(
  { withoutFlat, query }: Typed,
  explanation: Explanation,
  shownName: string,
): Kept {
  const { name, likenesses, door } = explanation;
  let start = Math.min(spanOf(name)[0], query.length);
  // The street's own name also replaces a wrong "avenue de".
  while (start - 1 !== door?.last && ['common', 'link'].includes(query[start - 1]?.role ?? '')) start -= 1;
  const before = query.reduce(
    (text, { from, to }, at) => (likenesses[at] ? blankOut(text, from, to) : text),
    withoutFlat.slice(0, query[start]?.from),
  );
  const after =
    door && door.first > start ? withoutFlat.slice(query[door.first]?.from, query[door.last]?.to) : '';
  return { line: tidy(`${before} ${shownName} ${after}`) };
}

/** The flat, and the building's name where a house's line would lose it: "Flat 3, Rose House, 14 Mill Road". */
export function flatAt(
  { flat, withoutFlat, query }: Typed,
  { door, likenesses }: Explanation,
  language: Language,
): Kept {
  const id = flat?.id ?? door?.flat;
  const label = flat?.label ?? (id && `${FLAT[language]} ${id}`);
  const number =
    door?.house && !likenesses.slice(0, door.first).some(Boolean) ? query[door.first] : undefined;
  const building = number?.joint === ',' && number !== query[0] && tidy(withoutFlat.slice(0, number.from));
  if (!building) return { flat: id, flatLabel: label };
  const both = label ? `${label}, ${building}` : building;
  return { flat: both, flatLabel: both };
}
