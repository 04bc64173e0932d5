import { toAddressLine } from '@tradesman/contract/text/address-line';
import type { Column, Holds } from './columns';
import type { Entry } from './entry';
import { isTitle, wordsOfName } from './names';

type Cell = Column & { text: string };

const NAMES: Holds[] = ['name', 'first', 'last'];
const STANDS_FOR_NOTHING = /^(#?n\/?a|null|none|nan|aucune?|[-–—?.]+)$/i;
const POSTCODE_AS_AN_AMOUNT = /^(\d{1,2})[\s,.]?(\d{3})(?:[.,]00?)?$/;
const GROUP_ORDER = ['work', 'other'];

export function readRow(texts: string[], columns: (Column | undefined)[]): Omit<Entry, 'row'> {
  const cells = columns
    .flatMap((column, index) => {
      const text = texts[index];
      if (!column || !text) return [];
      // Na and Null are also names.
      const isName = NAMES.includes(column.holds) && /^\w+$/.test(text);
      return STANDS_FOR_NOTHING.test(text) && !isName
        ? []
        : { holds: column.holds, group: column.group, text: withoutTextMark(text) };
    })
    .sort((a, b) => GROUP_ORDER.indexOf(a.group) - GROUP_ORDER.indexOf(b.group));

  const name = nameIn(cells);
  const emails = textsIn(cells, 'email');
  // A bare "Number" beside a column of phones is the client's own number in the books.
  const hasPhones = columns.some((column) => column?.holds === 'phone' || column?.holds === 'mobile');
  return {
    ...(/^(sub|sous-|grand )?total\W*$/i.test(name) && emails.length === 0 && { fault: 'not_a_person' }),
    name,
    company: textsIn(cells, 'company')[0] ?? '',
    phones: hasPhones ? phonesIn(cells) : textsIn(cells, 'number'),
    emails,
    address: addressIn(cells),
    note: textsIn(cells, 'note').join('\n'),
  };
}

/** `="0639"` and `'+33` are how exports stop a spreadsheet from taking text for a number or a formula. */
function withoutTextMark(text: string): string {
  return text.replace(/^="(.*)"$|^'(?=[\d=+@-])/s, '$1');
}

function textsIn(cells: Cell[], ...kinds: Holds[]): string[] {
  const texts: string[] = [];
  for (const kind of kinds) for (const { holds, text } of cells) if (holds === kind) texts.push(text);
  return texts;
}

function nameIn(cells: Cell[]): string {
  const [[whole = ''], [first = ''], [last = '']] = [
    textsIn(cells, 'name'),
    textsIn(cells, 'first'),
    textsIn(cells, 'last'),
  ];
  // Beside "First name" alone, or "Surname" alone, "Name" is the other half, unless it holds both.
  const words = new Set(wordsOfName(whole));
  const isWhole = whole && ((first && last) || wordsOfName(first + last).every((word) => words.has(word)));
  const parts = isWhole
    ? [whole]
    : [first, ...textsIn(cells, 'middle'), whole, last, ...textsIn(cells, 'suffix')];
  const name = parts.filter(Boolean).join(' ');
  if (!name) return textsIn(cells, 'otherName')[0] ?? '';
  // "Title" can also be someone's post.
  const title = textsIn(cells, 'title').find((text) => wordsOfName(text).every(isTitle));
  return title && !isTitle(wordsOfName(name)[0] ?? '') ? `${title} ${name}` : name;
}

function phonesIn(cells: Cell[]): string[] {
  const labels = cells.filter(
    ({ holds, text }) => holds === 'phoneLabel' && /mobile|cell|portable/i.test(text),
  );
  const labelledMobile = cells.filter((cell) => labels.some(({ group }) => group === cell.group));
  return [...new Set([...textsIn(labelledMobile, 'phone'), ...textsIn(cells, 'mobile', 'phone')])];
}

function addressIn(cells: Cell[]): string {
  const best =
    cells.find(({ holds }) => holds === 'street' || holds === 'wholeAddress') ??
    cells.find(({ holds }) => holds === 'city' || holds === 'postcode');
  const parts = cells.filter(({ group }) => group === best?.group || group === '');
  const [whole] = textsIn(parts, 'wholeAddress');
  if (whole && textsIn(parts, 'street').length === 0) return toAddressLine({ street: firstOf(whole) });
  const [street, city, region, postalCode] = (
    [['flat', 'street'], ['city'], ['region'], ['postcode']] as const
  ).map((kinds) =>
    textsIn(parts, ...kinds)
      .map(firstOf)
      .join('\n'),
  );
  return toAddressLine({
    street,
    city,
    region,
    postalCode: postalCode?.replace(POSTCODE_AS_AN_AMOUNT, '$1$2'),
  });
}

/** Google joins the values that share a label with ` ::: `. */
function firstOf(text: string): string {
  return text.replace(/:::.*/s, '').trim();
}
