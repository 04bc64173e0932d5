import { beforeAll, describe, expect, test } from 'vitest';
import { readJsonLines } from '../support/json-lines';
import { newBooking, newCustomer, newTradesperson, PARIS, signUp, type Person } from '../support/people';
import { useServer } from './use-server';

const server = useServer();
let customer: Person;
beforeAll(async () => void (customer = await newCustomer(server)));

const MONDAY = 'from=2027-01-11&to=2027-01-11';
const MONDAY_MORNING = [{ weekday: 1, startTime: '09:00', endTime: '12:00' }];

async function timesOnMonday(plumber, more = '', asker = customer) {
  const { slots } = await asker.get(`/tradespeople/${plumber.id}/slots?${MONDAY}${more}`);
  return slots.map((slot) => slot.localStart.slice(11, 16));
}

const calendarCases = readJsonLines(new URL('slot-cases.jsonl', import.meta.url));

test.each(calendarCases)(
  '$name',
  async ({ timezone, durationMinutes, now, from, to, bookings, expectedStarts, ...availability }) => {
    const plumber = await newTradesperson(server, { service: { durationMinutes } });
    for (const { start, end, status } of bookings) {
      const { id } = await newBooking(customer, plumber);
      await server.db
        .updateTable('bookings')
        .set({ slotStart: start, slotEnd: end, status })
        .where('id', '=', id)
        .execute();
    }
    await plumber.put('/me/profile', { ...(await plumber.get('/me/profile')), timezone });
    await plumber.put('/me/availability', availability);
    await server.db
      .updateTable('sessions')
      .set({ lastUsedAt: now })
      .where('userId', '=', plumber.id)
      .execute();
    server.clock.stopAt(new Date(now));

    const answer = await plumber.get(
      `/tradespeople/${plumber.id}/slots?from=${from}&to=${to}&serviceId=${plumber.serviceId}`,
    );
    const slots = expectedStarts.map(Date.parse).map((start) => ({
      start: new Date(start).toISOString(),
      end: new Date(start + durationMinutes * 60_000).toISOString(),
    }));
    expect(answer).toMatchObject({ timezone, slots });
  },
);

describe('the list of slots', () => {
  test('gives slots of the slot length when no service is named, with the time at the door', async () => {
    const plumber = await newTradesperson(server, {
      availability: { slotMinutes: 120, rules: MONDAY_MORNING },
    });
    expect(await customer.get(`/tradespeople/${plumber.id}/slots?${MONDAY}`)).toEqual({
      timezone: 'Europe/Paris',
      today: '2027-01-07',
      lastBookableDate: '2027-03-08',
      slots: [
        {
          start: '2027-01-11T08:00:00.000Z',
          end: '2027-01-11T10:00:00.000Z',
          localStart: '2027-01-11T09:00+01:00',
          localEnd: '2027-01-11T11:00+01:00',
        },
      ],
    });
  });

  test('leaves time to travel to the position given', async () => {
    const plumber = await newTradesperson(server, { availability: { travelKmh: 20, rules: MONDAY_MORNING } });
    await newBooking(customer, plumber, { slotStart: '2027-01-11T08:00:00Z' });

    expect(await timesOnMonday(plumber)).toEqual(['10:00', '11:00']);
    expect(await timesOnMonday(plumber, `&lat=${PARIS.lat + 0.001}&lon=${PARIS.lon}`)).toEqual([
      '10:00',
      '11:00',
    ]);
    expect(await timesOnMonday(plumber, `&lat=${PARIS.lat + 0.1}&lon=${PARIS.lon}`)).toEqual(['11:00']);
  });

  test('is empty for someone whom the caller cannot book', async () => {
    const paused = await newTradesperson(server, { profile: { active: false } });
    const blocker = await newTradesperson(server);
    await server.db
      .insertInto('blocks')
      .values({ blockerId: blocker.id, blockedId: customer.id, createdAt: server.clock.now() })
      .execute();

    expect(await timesOnMonday(paused)).toEqual([]);
    expect(await timesOnMonday(blocker)).toEqual([]);
    expect(await timesOnMonday(blocker, '', await newCustomer(server))).toHaveLength(8);
  });

  test('stops after the first few when asked to', async () => {
    expect(await timesOnMonday(await newTradesperson(server), '&first=2')).toEqual(['09:00', '10:00']);
  });

  describe('says why it is empty', () => {
    const whyNone = async (plumber, more = '') => {
      const answer = await customer.get(
        `/tradespeople/${plumber.id}/slots?${MONDAY}&serviceId=${plumber.serviceId}${more}`,
      );
      expect(answer.slots.length === 0).toBe('whyNone' in answer);
      return answer.whyNone;
    };
    const north = (degrees: number) => `&lat=${PARIS.lat + degrees}&lon=${PARIS.lon}`;

    test.each([
      ['not_bookable', { profile: { active: false }, availability: { rules: [] } }],
      ['no_hours', { availability: { rules: [] } }],
      ['service_too_long', { service: { durationMinutes: 181 }, availability: { rules: MONDAY_MORNING } }],
      [undefined, { service: { durationMinutes: 180 }, availability: { rules: MONDAY_MORNING } }],
      ['no_free_time', { availability: { blockedDates: ['2027-01-11'] } }],
    ])('%s', async (reason, setup) => {
      expect(await whyNone(await newTradesperson(server, setup))).toBe(reason);
    });

    test('before any hours have been saved', async () => {
      const profile = await (await newTradesperson(server)).get('/me/profile');
      const beginner = await signUp(server, 'tradesperson', 'Canal Repairs');
      await beginner.put('/me/profile', profile);
      const service = await beginner.post('/me/services', { name: 'Fix a leak', currency: 'EUR' });
      expect(await whyNone({ ...beginner, serviceId: service.id })).toBe('no_hours');
    });

    test('blaming the address only when another address would have a slot', async () => {
      const plumber = await newTradesperson(server, {
        availability: { travelKmh: 20, rules: MONDAY_MORNING },
      });
      await newBooking(customer, plumber, { status: 'confirmed' });
      expect(await whyNone(plumber, north(0))).toBeUndefined();
      expect(await whyNone(plumber, north(0.1))).toBe('too_far_between_jobs');
      expect(await whyNone(plumber, north(0.3))).toBe('outside_area');

      await plumber.post('/me/busy', { start: '2027-01-11T00:00Z', end: '2027-01-12T00:00Z' });
      expect(await whyNone(plumber, north(0.1))).toBe('no_free_time');
    });
  });

  test('refuses a question that makes no sense', async () => {
    const [plumber, other] = [await newTradesperson(server), await newTradesperson(server)];
    const ask = (query) => customer.send('GET', `/tradespeople/${plumber.id}/slots?${query}`);
    const faultsOf = async (query) => Object.keys((await ask(query)).body.error.fields);

    expect((await ask('from=2027-01-01&to=2027-04-02')).status).toBe(200);
    expect(await faultsOf('from=2027-01-01&to=2027-04-03')).toEqual(['to']);
    expect(await faultsOf('from=2027-01-02&to=2027-01-01')).toEqual(['to']);
    expect(await faultsOf('from=2027-02-30&to=2027-03-05')).toEqual(['from']);
    expect(await faultsOf(`${MONDAY}&lat=48`)).toEqual(['lon']);
    expect((await ask(`${MONDAY}&serviceId=${other.serviceId}`)).code).toBe('not_found');
    expect((await customer.send('GET', `/tradespeople/${customer.id}/slots?${MONDAY}`)).code).toBe(
      'not_found',
    );
  });
});

describe('hours', () => {
  test('come back as they were sent', async () => {
    const plumber = await newTradesperson(server);
    const hours = {
      slotMinutes: 30,
      rules: [{ weekday: 0, startTime: '07:13', endTime: '24:00' }],
      blockedDates: ['2027-02-01'],
      bufferMinutes: 10,
      travelKmh: 4.5,
      noticeMinutes: 121,
      extraHours: [{ date: '2027-01-09', startTime: '08:05', endTime: '24:00' }],
      autoConfirm: 'trusted',
    };
    expect(await plumber.put('/me/availability', hours)).toEqual(hours);
    expect(await plumber.get('/me/availability')).toEqual(hours);
  });

  test('that run through the night are refused, with what to do', async () => {
    const plumber = await newTradesperson(server);
    const rules = [
      { weekday: 1, startTime: '22:30', endTime: '02:00' },
      { weekday: 7, startTime: '9h', endTime: '24:01' },
    ];
    const { body } = await plumber.send('PUT', '/me/availability', {
      slotMinutes: 45,
      rules,
      blockedDates: [],
    });

    expect(body.error.fields['rules.0.endTime']).toContain('split the hours at midnight');
    expect(Object.keys(body.error.fields)).toEqual([
      'slotMinutes',
      'rules',
      'rules.0.endTime',
      'rules.1.startTime',
      'rules.1.endTime',
      'rules.1.weekday',
    ]);
  });

  test('can change under a booking, which stands and is listed as a clash', async () => {
    const plumber = await newTradesperson(server);
    const ids: string[] = [];
    for (const day of [11, 12, 13, 14]) {
      ids.push(
        (await newBooking(customer, plumber, { slotStart: `2027-01-${day}T09:00:00Z`, status: 'confirmed' }))
          .id,
      );
    }
    expect((await plumber.get('/me/clashes')).items).toEqual([]);

    const rules = [1, 2, 3, 4].map((weekday) => ({
      weekday,
      startTime: '09:30',
      endTime: weekday === 1 ? '10:59' : '11:00',
    }));
    await plumber.put('/me/availability', { slotMinutes: 60, rules, blockedDates: ['2027-01-12'] });
    await plumber.post('/me/busy', { start: '2027-01-13T09:59:00Z', end: '2027-01-14T09:00:00Z' });

    const first = await plumber.get('/me/clashes?limit=2');
    const second = await plumber.get(`/me/clashes?cursor=${first.nextCursor}`);
    expect([...first.items, ...second.items]).toMatchObject([
      {
        bookingId: ids[0],
        cause: 'outside_hours',
        localStart: '2027-01-11T10:00+01:00',
        customerName: 'Camille Durand',
      },
      { bookingId: ids[1], cause: 'blocked_date' },
      { bookingId: ids[2], cause: 'busy_time' },
    ]);
    for (const id of ids) expect((await customer.get(`/bookings/${id}`)).status).toBe('confirmed');
  });
});

describe('busy time', () => {
  test('takes away the slots that it overlaps, with no gap beside it, until its owner removes it', async () => {
    const plumber = await newTradesperson(server, {
      availability: { bufferMinutes: 30, rules: MONDAY_MORNING },
    });
    const stranger = await newTradesperson(server);
    const busy = await plumber.post('/me/busy', {
      start: '2027-01-11T09:00Z',
      end: '2027-01-11T11:00+01:00',
      note: 'Dentist',
    });

    expect(await timesOnMonday(plumber)).toEqual(['09:00', '11:00']);
    await expect(newBooking(customer, plumber)).rejects.toThrow('slot_taken');
    expect((await stranger.send('DELETE', `/me/busy/${busy.id}`)).code).toBe('not_found');

    await plumber.delete(`/me/busy/${busy.id}`);
    expect(await timesOnMonday(plumber)).toEqual(['09:00', '10:00', '11:00']);
  });

  test('can be written in the tradesperson’s own zone, across a clock change', async () => {
    const plumber = await newTradesperson(server);
    const busy = await plumber.post('/me/busy', {
      start: '2027-03-27T00:00Z',
      end: '2027-03-29T00:00Z',
      inOwnZone: true,
    });
    expect(busy).toMatchObject({
      start: '2027-03-26T23:00:00.000Z',
      end: '2027-03-28T22:00:00.000Z',
      localEnd: '2027-03-29T00:00+02:00',
      note: null,
    });
  });

  test('must end after it starts', async () => {
    const plumber = await newTradesperson(server);
    const { body } = await plumber.send('POST', '/me/busy', {
      start: '2027-01-11T09:00Z',
      end: '2027-01-11T10:00+01:00',
    });
    expect(body.error.fields).toEqual({ end: 'The end must come after the start.' });
  });

  test('that has passed is refused, and nothing is stored', async () => {
    const plumber = await newTradesperson(server);
    const thisMorning = { start: '2027-01-07T09:00Z', end: '2027-01-07T12:00Z', inOwnZone: true };
    const { body } = await plumber.send('POST', '/me/busy', thisMorning);

    expect(body.error.fields).toEqual({ end: 'That time has already passed.' });
    const stored = server.db.selectFrom('busyTimes').select('id').where('tradespersonId', '=', plumber.id);
    expect(await stored.execute()).toEqual([]);
  });

  test('is listed soonest first, in pages, until it ends', async () => {
    const plumber = await newTradesperson(server);
    const yesterday = { startsAt: new Date('2027-01-06T08:00Z'), endsAt: new Date('2027-01-06T16:00Z') };
    await server.db
      .insertInto('busyTimes')
      .values({ tradespersonId: plumber.id, ...yesterday })
      .execute();
    for (const day of ['12', '07', '12']) {
      await plumber.post('/me/busy', {
        start: `2027-01-${day}T08:00Z`,
        end: `2027-01-${day}T16:00Z`,
        note: day,
      });
    }
    const first = await plumber.get('/me/busy?limit=2');
    const second = await plumber.get(`/me/busy?limit=2&cursor=${first.nextCursor}`);
    expect([...first.items, ...second.items].map((busy) => busy.note)).toEqual(['07', '12', '12']);
    expect(second.nextCursor).toBeNull();
  });
});
