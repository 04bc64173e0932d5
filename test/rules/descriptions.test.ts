import { TRADES } from '@tradesman/contract/rules/trades';
import { serviceChooser, serviceMatcher } from '@tradesman/server/modules/search/choose-service';
import { LEXICONS } from '@tradesman/server/modules/search/lexicon';
import { readDescription } from '@tradesman/server/modules/search/read-description';
import { expect, test } from 'vitest';
import { common as english } from '../../app/src/text/en/common';
import { common as french } from '../../app/src/text/fr/common';
import { OUR_DESCRIPTIONS, scoreDescriptions } from '../support/score-descriptions';

const scored = scoreDescriptions(OUR_DESCRIPTIONS);
const tradesOf = (text: string) => readDescription(text).trades.join();

test.each(['en', 'fr'])('the right trade comes first for nine descriptions in ten in %s', (language) => {
  const cases = scored.filter((one) => one.language === language);
  const misses = cases.filter(({ isRight }) => !isRight).map(({ text }) => text);
  expect(misses.length / cases.length, misses.join('; ')).toBeLessThanOrEqual(0.1);
});

test('every hazard among them is found, and no other', () => {
  expect(scored.filter(({ hazard, foundHazard }) => hazard !== foundHazard)).toEqual([]);
});

test('capitals, accents and curly apostrophes change nothing', () => {
  for (const { text } of scored) {
    const retyped = ` ${text.toUpperCase().normalize('NFD').replaceAll(/\p{M}/gu, '').replaceAll("'", '’')}!`;
    expect(readDescription(retyped), text).toEqual(readDescription(text));
  }
});

test.each([
  [
    'plumber',
    `tap won't stop dripping; there is a leak; robinet qui goutte; cheap plumber in Paris; gas engineer`,
  ],
  ['plumber', 'plummer; leaki; drippin; need a plum; plombié; I need a plombier; electric water heater'],
  [
    'electrician',
    'power cut; flood light; bathroom soket; socket near the sink; les plombs ont sauté; four en panne',
  ],
  ['mason', 'build a wall'],
  ['locksmith', 'locked myself out; door lock'],
  ['painter', 'paint the radiator'],
  ['carpenter,locksmith', 'door'],
  ['', 'I need four of these; devis pour un truc; horse riding; wedding cake; xyzzy; 100%; constructor; '],
])('[%s] for: %s', (trades, texts) => {
  expect(texts.split('; ').filter((text) => tradesOf(text) !== trades)).toEqual([]);
});

test('each trade is found by the name that the app gives it', () => {
  for (const { trades } of [english, french])
    expect(TRADES.map((trade) => tradesOf(trades[trade]))).toEqual(TRADES);
});

test('no strong entry of the vocabulary is hidden by another', () => {
  const hidden = LEXICONS.flatMap(({ entries }) => [...entries.values()].flat())
    .filter(({ words, weight, trade }) => weight >= 3 && readDescription(words.join(' ')).trades[0] !== trade)
    .map(({ words }) => words.join(' '));
  expect(hidden).toEqual([]);
});

test.each([
  ['', 'Call-out'],
  ['plumber', 'Call-out'],
  ['toilet is broken', 'Call-out'],
  ['tap won’t stop dripping', 'Fix a leak'],
  ['robinet qui goutte', 'Fix a leak'],
  ['kitchen sink is clogged', 'Unblock a drain'],
  ['boiler', 'Boiler service'],
  ['boiler making a noise', 'Boiler repair'],
  ['plus d’eau chaude', 'Boiler repair'],
  ['new boiler', 'Boiler installation'],
  ['boiler inst', 'Boiler installation'],
  ['zorb', 'Zorbing'],
])('the service for %j is %s', (text, expected) => {
  const names =
    'Call-out, Kitchen fitting, Boiler service, Fix a leak, Unblock a drain, Boiler repair, Boiler installation, Zorbing';
  const services = names.split(', ').map((name) => ({ name })) as any;
  expect(serviceChooser(text, readDescription(text).clues)(services).name).toBe(expected);
});

test.each([
  ['Fix a leak', 'Leak repair', true],
  ['Fix a leak', 'Réparation de fuite', true],
  ['Unblock a drain', 'Débouchage', true],
  ['Call-out', 'Emergency call-out', true],
  ['Fix a leak', 'Bathroom refit', false],
  ['Fix a bathroom leak', 'Bathroom refit', false],
  ['Boiler repair', 'Boiler installation', false],
  ['plumber', 'Fix a leak', false],
  ['?', 'Fix a leak', false],
])('whether "%s" is the job of "%s": %s', (text, name, expected) => {
  const service = { id: name, name, priceFrom: null, currency: 'EUR', durationMinutes: 60 };
  expect(serviceMatcher(text, readDescription(text).clues)(service)).toBe(expected);
});
