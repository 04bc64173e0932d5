import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { FORMER_NAME } from '@tradesman/contract/text/account-names';
import { ERROR_MESSAGES } from '@tradesman/contract/text/error-messages';
import { sayWhen } from '@tradesman/server/time/say-when';
import { expect, test } from 'vitest';
import { english } from '../../app/src/text/english';
import { french } from '../../app/src/text/french';

/** By full key, such as `day.late.title`. */
function flatten(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`),
  );
}
const inEnglish = flatten(english);
const inFrench = flatten(french);

const found = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map((match) => match[1]!);

const sources = ['app/src', 'contract/src'].flatMap((folder) => {
  const root = join(import.meta.dirname, '../..', folder);
  return readdirSync(root, { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.tsx?$/.test(file) && !/^text.(en|fr)\b/.test(file))
    .map((file) => readFileSync(join(root, file), 'utf8'));
});

/** A pattern for each key that a file can ask for, in which a group stands for each `${part}`. */
function keysAskedBy(source: string): RegExp[] {
  const calls = found(source, /\bt\(\s*([^)]*)/g);
  const keys = calls.flatMap((call) =>
    /^[\w.]+$/.test(call) ? ['${key}'] : found(call, /('[^']+'|`[^`]+`)/g).map((key) => key.slice(1, -1)),
  );
  const scopes = [...source.matchAll(/useTranslation\(\[?'(\w+)'(?:, \{ keyPrefix: '(.+?)')?/g)].map(
    ([, namespace, prefix]) => (prefix ? `${namespace}.${prefix}` : namespace),
  );
  const start = `(?:${scopes.join('|') || 'common'})\\.`;
  return keys.map((key) => {
    const parts = key.split(/\$\{.*?\}/).map((part) => part.replaceAll(/\W/g, '\\.'));
    return new RegExp(`^${key.includes(':') ? '' : start}${parts.join('(\\w+?)')}(?:_one|_other)?$`);
  });
}

test('every French sentence has the placeholders of its English one', () => {
  const placeholders = (sentences: [string, string][]) =>
    Object.fromEntries(sentences.map(([key, sentence]) => [key, found(sentence, /\{\{(.*?)\}\}/g).sort()]));
  expect(placeholders(inFrench)).toEqual(placeholders(inEnglish));
});

test('French punctuation keeps to its word with a no-break space', () => {
  expect(inFrench.filter(([, sentence]) => /[^\u00A0][?!:;»]|«[^\u00A0]|'/.test(sentence))).toEqual([]);
});

test('French writes the first of the month as 1er', () => {
  const said = ['01', '11'].map((day) => sayWhen(new Date(`2027-02-${day}T09:00Z`), 'Europe/Paris', 'fr'));
  expect(said).toEqual(['le lundi 1er février à 10:00', 'le jeudi 11 février à 10:00']);
});

test('every sentence is shown somewhere', () => {
  const asked = sources.flatMap(keysAskedBy);
  const words = new Set(sources.flatMap((source) => found(source, /['"](\w+)['"]/g)));
  const isAsked = (key: string) =>
    asked.some((pattern) =>
      pattern
        .exec(key)
        ?.slice(1)
        .every((part) => words.has(part)),
    );

  expect(inEnglish.map(([key]) => key).filter((key) => !isAsked(key))).toEqual([]);
  expect(['day.late.send', 'bookings.status.postponed'].filter(isAsked)).toEqual([]);
});

test('the sentences that the product promises stand word for word', () => {
  expect(Object.fromEntries(inEnglish)).toMatchObject({
    'account.signIn.unreachable': "Can't sign in right now, try again",
    'account.signUp.customer': 'Customer',
    'account.signUp.tradesperson': 'Tradesperson',
    'actions.label.completed': 'Complete',
    'actions.label.confirmed': 'Confirm',
    'actions.label.declined': 'Decline',
    'actions.label.started': 'Start',
    'bookings.bookAgain': 'Book again',
    'bookings.calendar.request': 'Request booking',
    'bookings.leaveReview': 'Leave review',
    'bookings.list.empty': 'No bookings yet — find a tradesperson.',
    'bookings.list.history': 'History',
    'bookings.list.upcoming': 'Upcoming',
    'common.offline': 'Offline',
    'day.availability': 'Availability',
    'day.editProfile': 'Edit profile & services',
    'places.problems.notFound.title': 'Address not found',
    'search.empty': 'No tradespeople found. Widen the radius or change trade.',
    'search.location.near': 'Near:',
    'search.view.list': 'List',
    'search.view.map': 'Map',
  });
  expect(Object.values(english.common.trades).join(', ')).toBe(
    'Plumber, Mason, Electrician, Carpenter, Painter, Locksmith, Other',
  );
  expect(Object.values(english.bookings.status).join(', ')).toBe(
    'Requested, Confirmed, In progress, Completed, Declined, Cancelled, Expired',
  );
  expect(ERROR_MESSAGES.slot_taken.en).toBe('This slot was just taken');
  expect(FORMER_NAME.customer.en).toBe('Former customer');
});
