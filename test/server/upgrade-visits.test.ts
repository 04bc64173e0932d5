import { expect, test } from 'vitest';
import { readRelease } from '../releases/open-release';
import { client } from '../support/client';
import { upgradedServer } from './upgraded';

const release = readRelease(1);
const ids = release.bookingIds;

/** The plumber of database 1, upgraded after these changes to its rows. */
async function plumberAfter(changes: string) {
  const server = await upgradedServer(release, changes);
  return client(server.url, release.people.plumber.token);
}

test('a delay that database 1 carried over is taken back with its cause, and one that was reported stays', async () => {
  const place = (id: string, start: string, lat: number, delay: number) => `
    update bookings set slot_start = '2027-01-11T${start}Z', slot_end = timestamptz '2027-01-11T${start}Z' + '1 hour',
      lat = ${lat}, lon = 2.3522, delay_minutes = ${delay} where id = '${id}';`;
  // Packing up and 14 minutes of travel leave 6 to spare between each two.
  const plumber = await plumberAfter(`
    update availability set buffer_minutes = 10, travel_kmh = 20;
    ${place(ids.late, '14:00', 48.8566, 30)}
    ${place(ids.proposed, '15:30', 48.9, 24)}
    ${place(ids.requested, '17:00', 48.8566, 40)}
    update bookings set status = 'confirmed' where id = '${ids.requested}';`);

  await plumber.put(`/bookings/${ids.late}/delay`, { minutes: 120 });
  const { told } = await plumber.put(`/bookings/${ids.late}/delay`, { minutes: 0 });
  expect(told.map(({ delayMinutes }) => delayMinutes)).toEqual([0, 0, 40]);
});

test('a proposal whose slot had gone in database 1 is no longer on offer', async () => {
  const plumber = await plumberAfter(
    `update proposals set slot_start = '2027-01-14T09:00Z' where status = 'open'`,
  );
  expect(await plumber.get(`/bookings/${ids.proposed}`)).toMatchObject({
    openProposal: null,
    lapsedProposal: { cause: 'slot_gone' },
  });
});
