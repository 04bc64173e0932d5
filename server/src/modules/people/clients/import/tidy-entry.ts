import { CLIENT_LENGTHS, clientPhone, type NotedDetails } from '@tradesman/contract/api/clients';
import { emailAddress } from '@tradesman/contract/api/fields';
import type { SkipCause, WarningCause } from '@tradesman/contract/rules/client-files';
import { toOneLine, withoutInvisibles } from '@tradesman/contract/text/one-line';
import type { CountryCode } from 'libphonenumber-js';
import { tidyPhone } from '../client-phone';
import type { Entry } from './entry';

export interface Candidate extends NotedDetails {
  row: number;
  fault: SkipCause | undefined;
  warnings: Set<WarningCause>;
}

const MAX_OF_A_KIND = 10;
const LONGEST_CELL = 1000;
const BETWEEN_PHONES = /:::|[\n;,/|]| - | o[ru] /;
const WITH_EXPONENT = /^\+?(\d)(?:[.,](\d+))?E\+?(\d\d?)$/i;
const AS_AN_AMOUNT = /^([1-9]\d{0,2}(?:[,. ']?\d{3}){2,})(?:[.,]00?)?$/;

/** A client has one phone number and one e-mail address. Any others go in the note, so that nothing is lost. */
export function tidyEntry(entry: Entry, country: CountryCode | undefined): Candidate {
  const warnings = new Set<WarningCause>();
  const unread: string[] = [];

  function readPhone(written: string): string[] {
    const restored = undoNumberFormat(withoutInvisibles(written));
    const { data } = clientPhone.safeParse(restored);
    if (data) return [tidyPhone(data, country)];
    warnings.add(restored === undefined ? 'rounded_phone' : 'bad_phone');
    if (restored) unread.push(written);
    return [];
  }
  function readEmail(written: string): string[] {
    const { data } = emailAddress.safeParse(written);
    if (data) return [data];
    warnings.add('bad_email');
    unread.push(written);
    return [];
  }
  function within(max: number, text: string): string {
    if (text.length <= max) return text;
    const kept = Array.from(text.slice(0, 2 * max))
      .slice(0, max)
      .join('');
    if (kept !== text) warnings.add('shortened');
    return kept.trimEnd();
  }

  const [phone = null, ...morePhones] = new Set(valuesIn(entry.phones, splitPhones).flatMap(readPhone));
  const [email = null, ...moreEmails] = new Set(valuesIn(entry.emails, splitEmails).flatMap(readEmail));
  const company = tidyLine(entry.company);
  const name = tidyLine(entry.name) || company;
  const note = entry.note
    .slice(0, 3 * CLIENT_LENGTHS.note)
    .normalize()
    .replaceAll(/\r\n?/g, '\n')
    .replaceAll(/[^\P{Cc}\n\t]/gu, '');
  const noted = [note, company !== name && company, ...morePhones, ...moreEmails, ...unread];
  return {
    row: entry.row,
    fault: entry.fault ?? (name ? undefined : 'no_name'),
    name: within(CLIENT_LENGTHS.name, name),
    phone,
    email,
    addressLine: within(CLIENT_LENGTHS.addressLine, tidyLine(entry.address)) || null,
    note: within(CLIENT_LENGTHS.note, noted.filter(Boolean).join('\n')) || null,
    warnings,
  };
}

function tidyLine(text: string): string {
  return toOneLine(text.slice(0, LONGEST_CELL).normalize()).replaceAll(/\s+/g, ' ');
}

function valuesIn(cells: string[], split: (cell: string) => string[]): string[] {
  return cells
    .slice(0, MAX_OF_A_KIND)
    .flatMap((cell) => split(cell.slice(0, LONGEST_CELL)))
    .slice(0, MAX_OF_A_KIND)
    .map(tidyLine)
    .filter(Boolean);
}

/** Only where each part is a whole number, since one can be written `030/123456` or `639,981,234`. */
function splitPhones(cell: string): string[] {
  const parts = cell.split(BETWEEN_PHONES);
  return parts.every((part) => part.replaceAll(/\D/g, '').length >= 8) ? parts : cell.split(':::');
}

function splitEmails(cell: string): string[] {
  const parts = cell.split(/[\s;,]/).filter((part) => part.includes('@'));
  return parts.length > 1 ? parts : [cell];
}

/** A spreadsheet writes 0639981234 as `639981234.0` or `6.39981234E+08`. Undefined if it rounded digits away. */
function undoNumberFormat(written: string): string | undefined {
  const [, first, decimals = '', exponent] = WITH_EXPONENT.exec(written) ?? [];
  if (first)
    return decimals.length < Number(exponent) ? undefined : first + decimals.slice(0, Number(exponent));
  return AS_AN_AMOUNT.exec(written)?.[1]?.replaceAll(/\D/g, '') ?? written;
}
