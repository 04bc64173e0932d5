import { findOffensiveWord } from '@tradesman/server/modules/moderation/offensive-words';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const HONEST = [
  'The stopcock, the ballcock, the stop cock and the gas cock',
  'A brass nipple, a flange and a screw',
  'Male and female fittings',
  'Caulk it, then use a bastard file',
  'Butt hinges, a water butt and a tonne of hardcore',
  'Hire a concrete vibrator and a deep throat clamp',
  'A white power socket near the air con',
  'How to kill the big black mould',
  'The wiring is barely legal, and I am tied up until 3',
  'Blue tits nest in the eaves. Thanks xx',
  'Une queue de cochon et un raccord mâle-femelle',
  'Je serai en retard pour ramoner la cheminée',
  'Une râpe, du mortier bâtard et une pédale cassée',
  'Le cumulus fuit, au fond du cul-de-sac',
  'Il a salopé le ménage à trois heures',
  'Ass. décennale',
  'Dick Cockburn, Fanny Cumming, Mr Hooker and Ms Matsushita',
  'Yves Le Bastard et Marie Nègre',
  'Scunthorpe, Penistone, Chorlton-cum-Hardy, Clitheroe, Essex, FK2 7AS',
  'Bitche, Condom, Montcuq et Viviers-sur-Chiers',
];

const OFFENSIVE = ['fuck', 'cunts', 'wanker', 'piss off', 'connard', 'enculé', 'salope', 'nique ta mère'];

test('trade talk, names and places pass', () => {
  expect(HONEST.filter(findOffensiveWord)).toEqual([]);
});

test.each(['SHIT', 'sh1t', '$hit', 'shiiiit', 'sh\u200Bit', 'ｓｈｉｔ', 'encule', 'fils-de-pute', '🖕'])(
  '%s is found through its spelling',
  (word) => expect(findOffensiveWord(`Such ${word}!`)).toBe(word),
);

test('a word is found after an apostrophe, and no phrase across a full stop', () => {
  expect(findOffensiveWord('Espèce d’enfoiré')).toBe('enfoiré');
  expect(findOffensiveWord('It is for sale. Con: the price')).toBeUndefined();
});

test('an offensive word is named as typed, whatever honest text surrounds it', () => {
  const honest = fc.constantFrom(...HONEST);
  const gap = fc.constantFrom(' ', ', ', '\n', '… ', ' 👍');
  const typed = fc.mixedCase(fc.constantFrom(...OFFENSIVE));
  fc.assert(
    fc.property(honest, gap, typed, gap, honest, (...parts) => {
      expect(findOffensiveWord(parts.join(''))).toBe(parts[2]);
    }),
    { seed: 13 },
  );
});
