import type { NotedDetails } from '@tradesman/contract/api/clients';
import { tellingDigits } from '../client-phone';
import { readName } from './names';

export type Person = NotedDetails & { sharedPhone?: string };

interface Marks {
  name: string;
  title: string | undefined;
  phones: string[];
  emails: string[];
  addresses: string[];
}

const NUMBER_ON_A_LINE = /^\+?[\d (][\d ().-]{6,20}$/gm;
const EMAIL_ON_A_LINE = /^[^\s@]+@\S+$/gm;
// These keep a file of thousands of namesakes as quick as any other.
const MAX_UNDER_ONE_KEY = 20;
const MAX_FROM_A_NOTE = 10;

/** Finds whether someone is among the people added to it. */
export class KnownPeople<Known extends Person> {
  readonly #byKey = new Map<string, Set<Known>>();
  readonly #marks = new Map<Known, Marks>();

  /** Also after their details have changed. */
  add(person: Known): void {
    const marks = marksOf(person);
    this.#marks.set(person, marks);
    const details = detailsOf(marks);
    for (const detail of [...details, 'anyone', ...(details.length === 0 ? ['bare'] : [])]) {
      const key = `${marks.name}\n${detail}`;
      const people = this.#byKey.get(key) ?? new Set();
      if (people.size < MAX_UNDER_ONE_KEY) this.#byKey.set(key, people.add(person));
    }
  }

  find(person: Person): Known | undefined {
    const marks = marksOf(person);
    const details = detailsOf(marks);
    return [...details, details.length === 0 ? 'anyone' : 'bare']
      .flatMap((detail) => [...(this.#byKey.get(`${marks.name}\n${detail}`) ?? [])])
      .find((known) => areOnePerson(marks, this.#marks.get(known) ?? marks));
  }
}

/** Of two namesakes. People with different names are never one, so a couple can share a landline. */
function areOnePerson(one: Marks, other: Marks): boolean {
  if (one.title && other.title && one.title !== other.title) return false;
  if (detailsOf(one).length === 0 || detailsOf(other).length === 0) return true;
  const share = (kind: 'phones' | 'emails' | 'addresses'): boolean =>
    one[kind].some((detail) => other[kind].includes(detail));
  const onBoth = (['phones', 'emails'] as const).filter(
    (kind) => one[kind].length > 0 && other[kind].length > 0,
  );
  return onBoth.length > 0 ? onBoth.some(share) : share('addresses');
}

function detailsOf({ phones, emails, addresses }: Marks): string[] {
  return [...phones, ...emails, ...addresses];
}

function marksOf({ name, phone, sharedPhone, email, addressLine, note }: Person): Marks {
  const { key, title } = readName(name);
  const inNote = (pattern: RegExp): string[] => note?.match(pattern)?.slice(0, MAX_FROM_A_NOTE) ?? [];
  return {
    name: key,
    title,
    phones: [phone, sharedPhone, ...inNote(NUMBER_ON_A_LINE)].flatMap((number) =>
      number ? tellingDigits(number) : [],
    ),
    emails: [...(email ? [email] : []), ...inNote(EMAIL_ON_A_LINE)],
    addresses: addressLine ? [readName(addressLine).key] : [],
  };
}
