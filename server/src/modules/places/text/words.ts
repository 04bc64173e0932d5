// Letters that Unicode does not split into a plain letter and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  œ: 'oe',
  æ: 'ae',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ħ: 'h',
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** Lower case, without accents. */
export function fold(text: string): string {
  if (/^[ -~]*$/.test(text)) return text.toLowerCase();
  return text
    .replace(/[’‘ʼʻ´]/g, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

const POSSESSIVE = /'s\b/g;
const GERMAN_STREET = /(?<=[a-z]{3})str(?=[^a-z])/g;
const TWO_PART_POSTCODE = /\b([a-z]{1,2}\d[a-z\d]?)(\d[a-z][a-z\d])\b/g;
const ORDINAL_ENDING = /(?<=\d)(?:st|nd|rd|th|er|ere|eme|ieme)\b/g;
// Digits are split from letters ("8bis"), except in the first half of a postcode ("sw1a").
const WORD = /\b[a-z]{1,2}\d{1,2}[a-z]?\b|\d+|\p{L}+/gu;

/** The plain words of a name or a query. Stored terms are made of these, so a change here needs a new import. */
export function wordsOf(text: string): string[] {
  const plain = fold(text).replace(POSSESSIVE, 's').replace(GERMAN_STREET, 'strasse');
  const parted = /\d/.test(plain)
    ? plain.replace(TWO_PART_POSTCODE, '$1 $2').replace(ORDINAL_ENDING, '')
    : plain;
  return parted.match(WORD) ?? [];
}

export function isNumber(word: string): boolean {
  return /^\d/.test(word);
}
