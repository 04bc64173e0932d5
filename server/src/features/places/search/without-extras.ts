import { fold } from '../text/words';

const NUMBER_SIGN = /\b(n°|no\.?|nr\.?) ?(?=\d)/g;
const FLOOR = /\b(\d{1,2}(st|nd|rd|th|er|e|eme|\.)|ground|first|second|third|top) ?(floor|etage|og|stock)\b/g;
const FLAT =
  /(\b(flat|apt|apartment|unit|suite|studio|floor|room|app|appt|appart|appartement|logement|bat|batiment|esc|escalier|etage|digicode|whg|wohnung|zimmer|bp|cs)\b\.?|#) *([a-z]?\d{1,5}[a-z]?|[a-z](?!'))\b/g;
// Anywhere else, these words may end a street's name.
const DOOR = /(^|,) *(door|porte|tur) *\d{1,3}[a-z]?\b/g;
const CARE_OF = /\bc\/o +[a-z]+/g;
const POSTAL_JARGON = /\bcedex( \d\d?\b)?|\barr(ondissement|dt)?\b/g;
const COUNTRY_BEFORE_POSTCODE = /\b([a-z]|ch|nl)-(?=\d{4,5}\b)/g;

const EXTRAS = [NUMBER_SIGN, FLOOR, FLAT, DOOR, CARE_OF, POSTAL_JARGON, COUNTRY_BEFORE_POSTCODE];

/** The folded text without the parts that no map knows, whose numbers would be taken for the house's. */
export function withoutExtras(typed: string): string {
  return EXTRAS.reduce((text, extra) => text.replace(extra, ' '), fold(typed));
}
