const BREAKS = /[\p{Cc}\u2028\u2029]+/gu;
/** Embeddings, overrides and isolates, which also turn around whatever text follows them. */
const DIRECTION_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;
// Direction marks, zero-width spaces and fillers. Joiners, variation selectors and tags are not among them:
// Persian and Indic names and many emoji are spelt with those.
const BLANKS = /[\u00ad\u061c\u115f\u1160\u200b\u200e\u200f\u2060-\u206f\u2800\u3164\ufeff\uffa0]/g;
// Besides spaces, marks and controls: code points with no agreed glyph, and the few symbols and letters that are blank
// by design, such as the null notehead of music.
const VISIBLE = /[^\p{Z}\p{M}\p{C}\u303f\ufffc\u{13441}\u{13442}\u{1d159}]/u;

/** The text on one line, safe to put in a sentence. It is empty if nothing in it can be seen. */
export function toOneLine(text: string): string {
  const kept = text.replace(BREAKS, ' ').replace(DIRECTION_CONTROLS, '').replace(BLANKS, '').trim();
  return VISIBLE.test(kept) ? kept : '';
}

export function hasControls(text: string): boolean {
  return [BREAKS, DIRECTION_CONTROLS].some((controls) => text.search(controls) >= 0);
}

/** For a phone number or an e-mail address, where nothing invisible has a meaning. */
export function withoutInvisibles(pasted: string): string {
  return pasted.normalize('NFKC').replace(/\p{Cf}|[\ufe00-\ufe0f]/gu, '');
}
