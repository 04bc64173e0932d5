import { keyWordsOf } from '@tradesman/contract/rules/logbook-search';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  ['Who fitted the boiler?', 'boiler'],
  ['when was Dad’s boiler last serviced', 'Dad boiler'],
  ["who's painted our hall", 'paint hall'],
  ['Qui a posé l’évier ?', 'évier'],
  ['boilers switches fuses batteries tuyaux', 'boiler switch fuse batter tuyau'],
  ['dripping wiring tiled', 'drip wir til'],
  ['gas glass shed spring Alex', 'gas glass shed spring Alex'],
  ['what was replaced', 'replac'],
  ['The', 'The'],
  ['?', ''],
])('“%s” looks for “%s”', (typed, sought) => {
  expect(keyWordsOf(typed)).toBe(sought);
});

test('a word typed alone still finds itself', () => {
  const word = fc
    .tuple(fc.stringMatching(/^[a-z]{1,7}$/), fc.constantFrom('', 's', 'es', 'ies', 'ted', 'ing', 'aux'))
    .map((parts) => parts.join(''));
  fc.assert(
    fc.property(word, (typed) => keyWordsOf(typed) !== '' && typed.startsWith(keyWordsOf(typed))),
    { seed: 1, numRuns: 500 },
  );
});
