import { haversineKm } from '@tradesman/contract/rules/distance';
import { homeCell } from '@tradesman/contract/rules/home-cell';
import { fitsNoWindow } from '@tradesman/contract/rules/working-hours';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const seed = 20270107;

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
  const hours = { rules, extraHours: [], blockedDates: [] };
  expect(fitsNoWindow(180, hours, '2027-01-07')).toBe(false);
  expect(fitsNoWindow(181, hours, '2027-01-07')).toBe(true);
});
