import { capitalised } from '@tradesman/contract/text/formats';

const ENGLISH_SPEAKING = new Set('AU CA GB IE NZ US ZA'.split(' '));
const ENGLISH_SMALL_WORDS = /^(and|of|on|the|upon)$/;
const OTHER_SMALL_WORDS =
  /^(am|an|au|aux|da|das|de|dei|del|della|dem|den|der|des|di|do|dos|du|en|et|im|la|las|le|les|los|sous|sur|van|von|zum|zur)$/;
const FRENCH_STREET = /^(rue |chemin |rang |(avenue|boulevard|place|route) d(e |es |u |['’]))/;
// Compass points, kinds of numbered road, Roman numerals and the "12A" of "Route 12A".
const KEPT_IN_CAPITALS = /^([ns][ew]|us|sr|cr|fm|mlk|jfk|x{0,2}(ix|iv|v?i{0,3})|\d+[a-df-z])$/;

/** "E 9th St" for "E 9TH ST". A name that has both capitals and small letters is left as its source wrote it. */
export function inOrdinaryCapitals(name: string, countryCode: string | null): string {
  const lower = name.toLocaleLowerCase(countryCode === 'TR' ? 'tr' : 'en');
  if (name !== lower && name !== name.toUpperCase()) return name;
  const isEnglish = ENGLISH_SPEAKING.has(countryCode ?? '') && !FRENCH_STREET.test(lower);
  return lower.replace(/[\p{L}\p{M}\d]+/gu, (word, at: number) => {
    const [before, after] = [lower.charAt(at - 1), lower.charAt(at + word.length)];
    const isSmall = isEnglish
      ? ENGLISH_SMALL_WORDS.test(word)
      : OTHER_SMALL_WORDS.test(word) || /^[dl]['’]$/.test(word + after);
    if ((isSmall && before && after) || /^['’]s$/.test(before + word)) return word;
    if (KEPT_IN_CAPITALS.test(word)) return word.toUpperCase();
    return word.startsWith('mc') ? `Mc${capitalised(word.slice(2))}` : capitalised(word);
  });
}
