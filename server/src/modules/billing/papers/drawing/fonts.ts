import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import anyAscii from 'any-ascii';
import type { Font } from 'fontkit';

export type Fonts = Record<'regular' | 'strong', Font>;

const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
// No language stacks more, and a tower of them would cover the lines above.
const PILED_ACCENTS = /(\p{M}{4})\p{M}+/gu;
// The font has it, but a long note in it would hold the server up for most of a second.
const SLOW_TO_SHAPE = /\p{Script=Devanagari}/u;
const LONGEST_SYLLABLE = 6;
const UNKNOWN = '\ufffd';

let loaded: Promise<Fonts> | undefined;

/** Once, and not before the first paper: parsing them takes longer than drawing ten. */
export function loadFonts(): Promise<Fonts> {
  return (loaded ??= Promise.all([open('400Regular'), open('600SemiBold')]).then(([regular, strong]) => ({
    regular,
    strong,
  })));
}

async function open(weight: string): Promise<Font> {
  const fontkit = await import('fontkit');
  const file = `@expo-google-fonts/noto-sans/${weight}/NotoSans_${weight}.ttf`;
  const font = fontkit.create(await readFile(createRequire(import.meta.url).resolve(file))) as Font;
  // A PDF gives each glyph one meaning. Were "ị" built from "i" and a dot, every "i" would be copied as "ị".
  // This is set on the font, since pdfkit's own `features` option turns off its cache of words.
  const layOut = font.layout.bind(font);
  font.layout = (text: string): ReturnType<Font['layout']> => layOut(text, { ccmp: false, liga: false });
  return font;
}

/** Letters that the font lacks are spelt in Latin ones between brackets. Any other sign that it lacks becomes �. */
export function printable(text: string, font: Font): string {
  const has = (sign: string): boolean =>
    !SLOW_TO_SHAPE.test(sign) && font.hasGlyphForCodePoint(sign.codePointAt(0) ?? 0);
  const spell = (letter: string): string =>
    has(letter) ? letter : `[${anyAscii(letter).slice(0, LONGEST_SYLLABLE) || UNKNOWN}]`;
  return text
    .replaceAll(INVISIBLE, '')
    .normalize()
    .replaceAll(/\r\n?|[\u2028\u2029]/g, '\n')
    .replaceAll(/[^\P{Cc}\n]|\u3000/gu, ' ')
    .replaceAll(PILED_ACCENTS, `$1${UNKNOWN}`)
    .replaceAll(/\p{L}[\p{L}\p{M}]*/gu, (word) => Array.from(word, spell).join('').replaceAll('][', ''))
    .replaceAll(/\P{ASCII}/gu, (sign) => (has(sign) ? sign : UNKNOWN));
}
