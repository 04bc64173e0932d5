import { authorName } from '@tradesman/contract/rules/reviews';
import { expect, test } from 'vitest';

test.each([
  ['Camille Durand', 'Camille D.'],
  ['  camille \u00a0 durand ', 'camille D.'],
  ['Jean-Pierre de la Fontaine', 'Jean-Pierre F.'],
  ['Zoé E\u0301mery', 'Zoé É.'],
  ['Sam (Jones) 🔧', 'Sam J.'],
  ['Madonna', 'Madonna'],
  ['', 'Customer'],
])('"%s" signs a review as "%s"', (displayName, signed) => {
  expect(authorName(displayName, 'en')).toBe(signed);
});
