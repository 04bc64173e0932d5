import { html, linkedData } from '@tradesman/server/html/html';
import { pageCodeIn, slugOf } from '@tradesman/server/modules/people/tradespeople/page-address';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const pageCode = 'k7m2qx';

test.each([
  ['Ella Sparks', 'ella-sparks-k7m2qx'],
  ['Cœur & Fils – Électricité', 'coeur-fils-electricite-k7m2qx'],
  ['Zoé O’Neil'.normalize('NFD'), 'zoe-oneil-k7m2qx'],
  ['Θεόδωρος Παππάς', 'theodoros-pappas-k7m2qx'],
  ['Игорь Щукин', 'igor-shchukin-k7m2qx'],
  ['🔧🔥', 'k7m2qx'],
  ['⚡️ Sparks 24/7 ⚡️', 'sparks-24-7-k7m2qx'],
  ['The Very Old Established Plumbing and Heating Company', 'the-very-old-established-plumbing-and-k7m2qx'],
])('the slug of %s is %s', (displayName, slug) => {
  expect(slugOf({ displayName, pageCode })).toBe(slug);
});

test('any name gives a short, plain slug that leads back to its code', () => {
  const names = fc.oneof(
    fc.string({ maxLength: 100, size: 'max' }),
    fc.string({ unit: 'grapheme', maxLength: 100, size: 'max' }),
  );
  fc.assert(
    fc.property(names, (displayName) => {
      const slug = slugOf({ displayName, pageCode });
      expect(slug).toMatch(/^(?=.{6,47}$)([a-z\d]+-)*k7m2qx$/);
      expect(pageCodeIn(slug)).toBe(pageCode);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('no text adds a tag or ends an attribute', () => {
  const texts = fc.string({
    unit: fc.constantFrom('<', '>', '"', "'", '&', '</script>', '<!--', 'a', '\\', '\n '),
  });
  fc.assert(
    fc.property(texts, (text) => {
      const markup = html`<p title="${text}">${[text, html`<b>${text}</b>`]}</p>`.toString();
      expect(markup.replaceAll(/[^<>"']/g, '')).toBe('<""><><><>');
      const [, json] = /^<script[^>]*>([^<]*)<\/script>$/.exec(linkedData({ text }).toString())!;
      expect(JSON.parse(json)).toEqual({ text });
    }),
    { seed: 1 },
  );
  expect(html`${0}${false}${null}${undefined}${'&lt;\n x'}`.toString()).toBe('0&amp;lt;\n x');
});
