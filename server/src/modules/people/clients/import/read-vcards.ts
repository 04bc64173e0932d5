import { toAddressLine } from '@tradesman/contract/text/address-line';
import { decodeText } from './decode-text';
import { addEntry, type Entry } from './entry';
import { slicesOf } from './in-slices';

interface Property {
  name: string;
  /** As written: `;TYPE=CELL`, or in version 2.1 just `;CELL`. */
  parameters: string;
  /** A character for each byte. A fold can fall inside a letter, and version 2.1 names a charset for each value. */
  bytes: string;
}

// iCloud puts a group before some names: `item1.TEL`. Photos and all else are passed over.
const WANTED =
  /^(?:[\w-]+\.)?(FN|N|NICKNAME|ORG|TEL|EMAIL|ADR|NOTE|VERSION|KIND|X-ADDRESSBOOKSERVER-KIND)(;(?:"[^"]*"|[^":])*)?:(.*)/is;
// Files that were joined end to end can have a byte order mark, or no line break, between two cards.
const EDGE = /^\s*(END:VCARD)?(?:\xEF\xBB\xBF)?(BEGIN:VCARD)?$/i;
const QUOTED_PRINTABLE = /^[^:]*QUOTED-PRINTABLE/i;
const MAX_LINE_LENGTH = 20_000;
const MAX_PROPERTIES = 50;

/** Versions 2.1, 3.0 and 4.0. */
export async function readVcards(file: Buffer): Promise<Entry[]> {
  const entries: Entry[] = [];
  let card: Property[] | undefined;
  let unfolded = '';

  function endLine(): void {
    const [, name, parameters = '', bytes = ''] = WANTED.exec(unfolded) ?? [];
    if (name && card && card.length < MAX_PROPERTIES)
      card.push({ name: name.toUpperCase(), parameters, bytes });
  }
  function endCard(fault?: 'cut_off'): void {
    if (card) addEntry(entries, { fault, ...toEntry(card), row: entries.length + 1 });
    card = undefined;
  }

  let isQuoted = false;
  let goesOn = false;
  for await (const slice of slicesOf(file.toString('latin1'))) {
    for (const whole of slice.split('\n')) {
      const line = whole.slice(0, MAX_LINE_LENGTH);
      const [edge, ends, begins] = EDGE.exec(line.trimEnd()) ?? [];
      let more = line;
      if (edge || (!goesOn && !/^[ \t]/.test(line))) {
        endLine();
        unfolded = '';
        isQuoted = QUOTED_PRINTABLE.test(line);
      } else if (!goesOn && card?.[0]?.bytes !== '2.1') {
        // Version 2.1 folds at a space of the text itself. The later ones add one.
        more = line.slice(1);
      }
      goesOn = isQuoted && line.trimEnd().endsWith('=');
      if (unfolded.length < MAX_LINE_LENGTH) unfolded += goesOn ? more.trimEnd().slice(0, -1) : more;

      if (edge) endCard(ends ? undefined : 'cut_off');
      if (begins) card = [];
    }
  }
  endLine();
  endCard('cut_off');
  return entries;
}

function toEntry(card: Property[]): Omit<Entry, 'row'> {
  const all = (wanted: string): Property[] =>
    card.filter(({ name }) => name === wanted).sort((a, b) => merit(b) - merit(a));
  const texts = (wanted: string): string[] => all(wanted).map(textOf).filter(Boolean);
  const [[last, first, middle, title, suffix] = []] = all('N').map(partsOf);
  const [[company = ''] = []] = all('ORG').map(partsOf);
  const inParts = [title, first, middle, last, suffix].filter(Boolean).join(' ');
  const isGroup = card.some(({ name, bytes }) => name.endsWith('KIND') && /^group/i.test(bytes));
  return {
    ...(isGroup && { fault: 'not_a_person' }),
    name: [...texts('FN'), inParts, ...texts('NICKNAME')].find(Boolean) ?? '',
    company,
    phones: all('TEL')
      .filter(({ parameters }) => !/FAX|PAGER/i.test(parameters) || /VOICE/i.test(parameters))
      .map((phone) => textOf(phone).replace(/^tel:/i, '').replace(';ext=', ' ext. ')),
    emails: texts('EMAIL'),
    address: all('ADR').map(addressOf).find(Boolean) ?? '',
    note: texts('NOTE').join('\n'),
  };
}

/** A mobile also takes texts, and work is mostly done at the home. */
function merit({ parameters }: Property): number {
  return [/CELL|IPHONE/i, /HOME/i, /PREF/i].reduce((sum, mark) => 2 * sum + Number(mark.test(parameters)), 0);
}

function addressOf(property: Property): string {
  const [box, flat, street, city, region, postalCode] = partsOf(property);
  return toAddressLine({ street: [flat, street, box].join('\n'), city, region, postalCode });
}

function decode({ parameters, bytes }: Property): string {
  const unquoted = QUOTED_PRINTABLE.test(parameters)
    ? bytes.replaceAll(/=([\dA-F]{2})/gi, (_, hex: string) => String.fromCodePoint(Number.parseInt(hex, 16)))
    : bytes;
  return decodeText(Buffer.from(unquoted, 'latin1'), /CHARSET="?([\w-]+)/i.exec(parameters)?.[1]);
}

function unescape(text: string): string {
  return text.replaceAll(/\\([n\\,;:"])/gi, (_, sign: string) => (/n/i.test(sign) ? '\n' : sign)).trim();
}

function textOf(property: Property): string {
  return unescape(decode(property));
}

function partsOf(property: Property): string[] {
  return [...`${decode(property)} ;`.matchAll(/((?:\\.|[^\\;])*);/gs)].map(([, part = '']) => unescape(part));
}
