import { haversineKm } from '@tradesman/contract/rules/distance';
import { homeCell } from '@tradesman/contract/rules/home-cell';
import { fitsNoWindow } from '@tradesman/contract/rules/working-hours';
import { faultsIn } from '@tradesman/contract/text/field-faults';
import { typedPrice } from '@tradesman/contract/text/typed-price';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const seed = 20270107;

describe('a typed price', () => {
  test.each([
    ['70,50', 70.5],
    ['70.50', 70.5],
    [' €70 ', 70],
    ['70,5 €', 70.5],
    ['70.', 70],
    [',5', 0.5],
    ['0', 0],
    ['1 200', 1200],
    ['1,200,000', 1_200_000],
    ['', null],
  ])('%j is %j', (typed, amount) => {
    expect(typedPrice.parse(typed)).toBe(amount);
  });

  test.each([
    ['1,200', 'thousands or decimals'],
    ['1.200', 'thousands or decimals'],
    ['seventy', 'such as 70'],
    ['-5', 'such as 70'],
    ['1e3', 'such as 70'],
    ['.', 'such as 70'],
    ['70-90', 'such as 70'],
    ['1,200,50', 'such as 70'],
  ])('%j is refused: %s', (typed, cause) => {
    expect(typedPrice.safeParse(typed, { error: faultsIn('en') }).error?.issues[0].message).toContain(cause);
  });

  test('reads back as any locale writes it', () => {
    fc.assert(
      fc.property(fc.nat(1e9), fc.constantFrom('en-GB', 'fr-FR', 'de-DE', 'de-CH'), (cents, locale) => {
        const written = (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
        expect(typedPrice.parse(written)).toBe(cents / 100);
      }),
      { seed },
    );
  });
});

describe('a home’s cell', () => {
  test('has its centre on the globe, within half a diagonal of the home', () => {
    const degrees = (max) =>
      fc.oneof(
        fc.constantFrom(-max, max),
        fc.integer({ min: -max * 1e5, max: max * 1e5 }).map((n) => n / 1e5),
      );
    fc.assert(
      fc.property(fc.record({ lat: degrees(90), lon: degrees(180) }), (home) => {
        const centre = homeCell(home);
        expect(haversineKm(home, centre)).toBeLessThan(Math.abs(home.lat) < 89 ? 0.355 : 0.5);
        expect(Math.abs(centre.lat) < 90 && Math.abs(centre.lon) < 180).toBe(true);
        expect(homeCell(centre)).toEqual(centre);
      }),
      { seed },
    );
  });

  test('is shared by 500 m of a street', () => {
    const kilometreOfHomes = Array.from({ length: 100 }, (_, index) => ({
      lat: 60,
      lon: 10 + index * 0.00018,
    }));
    expect(new Set(kilometreOfHomes.map((home) => homeCell(home).lon)).size).toBe(3);
  });
});

test('a service can span rules that touch, but not two days', () => {
  const rules = [
    { weekday: 1, startTime: '21:00', endTime: '22:30' },
    { weekday: 1, startTime: '22:30', endTime: '24:00' },
    { weekday: 2, startTime: '00:00', endTime: '02:00' },
  ];
  expect(fitsNoWindow(180, rules)).toBe(false);
  expect(fitsNoWindow(181, rules)).toBe(true);
});
