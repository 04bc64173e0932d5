import { dialled, whomToCall } from '@tradesman/contract/rules/whom-to-call';
import { expect, test } from 'vitest';
import {
  bookingRequest,
  inboxOf,
  newBooking,
  newCustomer,
  newOperator,
  newOwnJob,
  newParties,
  PARIS,
} from '../support/people';
import { enquiryTo } from '../support/quotes';
import { itemsOf, report, uphold } from '../support/reports';
import { useServer } from './use-server';

const server = useServer();

const ARTHUR = { contactName: 'Arthur', contactPhone: '06 39 98 00 77' };
const NOBODY = { contactName: null, contactPhone: null };
const DADS = { label: 'Dad’s', line: '12 Rue Exemple', city: 'Paris', postcode: '75004', ...PARIS };

test('the tradesperson has the contact, and Call rings them, exactly while they have the street', async () => {
  const [customer, pro] = await newParties(server);
  const { id } = await customer.post('/bookings', bookingRequest(pro, ARTHUR));
  const { jobs } = await customer.post('/enquiries', enquiryTo([pro], ARTHUR));
  const seen = () => pro.get(`/bookings/${id}`);
  expect(jobs[0]).toMatchObject(ARTHUR);
  expect(await pro.get(`/jobs/${jobs[0].id}`)).toMatchObject(NOBODY);
  expect(await seen()).toMatchObject(NOBODY);

  await pro.patch(`/bookings/${id}/status`, { status: 'confirmed' });
  expect(whomToCall(await seen(), 'tradesperson')).toEqual({ name: 'Arthur', phone: ARTHUR.contactPhone });
  expect(whomToCall(await customer.get(`/bookings/${id}`), 'customer').name).toBe(pro.displayName);

  await customer.put(`/me/blocks/${pro.id}`);
  expect(await seen()).toMatchObject({ ...NOBODY, addressLine: null });
  expect(await customer.get(`/bookings/${id}`)).toMatchObject(ARTHUR);
});

test('whoever gave the address changes the contact, and the tradesperson is told once without a name', async () => {
  const [customer, pro] = await newParties(server);
  const { id, jobId } = await newBooking(customer, pro, {
    status: 'confirmed',
    slotStart: '2027-01-12T09:00Z',
  });
  const path = `/jobs/${jobId}/contact` as const;
  await Promise.all([customer.put(path, ARTHUR), customer.put(path, ARTHUR)]);
  expect(await pro.get(`/bookings/${id}`)).toMatchObject(ARTHUR);
  const inbox = await inboxOf(pro);
  expect(inbox.filter(({ subkind }) => subkind === 'door_changed')).toHaveLength(1);
  expect(JSON.stringify(inbox)).not.toContain('Arthur');

  expect((await pro.send('PUT', path, {})).code).toBe('forbidden');
  expect(await customer.put(path, { contactName: ' ' })).toMatchObject(NOBODY);
  const own = await newOwnJob(pro, { contactName: 'The tenant' });
  expect(whomToCall(own, 'tradesperson').name).toBe('Mrs Patel');
  expect(await pro.put(`/jobs/${own.id}/contact`, ARTHUR)).toMatchObject(ARTHUR);
});

test('a saved address keeps its contact until it is cleared', async () => {
  const customer = await newCustomer(server);
  const { id } = await customer.post('/me/addresses', { ...DADS, ...ARTHUR });
  expect(await customer.put(`/me/addresses/${id}`, DADS)).toMatchObject(ARTHUR);
  await customer.put(`/me/addresses/${id}`, { ...DADS, contactName: '', contactPhone: null });
  expect((await customer.get('/me/addresses')).items).toMatchObject([NOBODY]);
});

test('a number is taken as people write it, and anything else is refused beside its field', async () => {
  const customer = await newCustomer(server);
  const save = (contactPhone) => customer.send('POST', '/me/addresses', { ...DADS, contactPhone });
  for (const [typed, digits] of [
    ['07700 900123', '07700900123'],
    ['+44 (0)7700 900-123', '+447700900123'],
    ['(+33) 6.39.98.00.77', '+33639980077'],
    ['\u202a+1 (202) 555\u20110100\u202c', '+12025550100'],
    ['tel:030/1234567 ', '0301234567'],
    ['０６\u00a039 98 00 77', '0639980077'],
  ])
    expect(dialled((await save(typed)).body.contactPhone), typed).toBe(digits);
  for (const typed of [
    '12',
    'ring the bell',
    '07700 900123 after 6',
    '07700 900123 / 07700 900124',
    '*21*0770090#',
  ])
    expect((await save(typed)).body.error.fields, typed).toHaveProperty('contactPhone');
});

test('the customer alone sees the label of the saved address, for that very door', async () => {
  const [customer, pro] = await newParties(server);
  const dads = await customer.post('/me/addresses', DADS);
  await customer.post('/me/addresses', { ...DADS, label: 'Let flat', flat: '2' });
  const doors = [
    [{}, 'Dad’s'],
    [{ flat: '2' }, 'Let flat'],
    [{ addressLine: '12 Rue Exemple' }, 'Dad’s'],
    [{ addressLine: '12 Rue Exemple Prolongée, 75004 Paris' }, null],
    [{ addressLine: '12 Rue Exemple, Sarcelles', lat: 48.99 }, null],
  ] as const;
  for (const [day, [door, label]] of doors.entries()) {
    const request = bookingRequest(pro, { ...door, slotStart: `2027-01-1${day + 1}T09:00Z` });
    const { id, addressLabel } = await customer.post('/bookings', request);
    expect(addressLabel).toBe(label);
    await pro.patch(`/bookings/${id}/status`, { status: 'confirmed' });
  }
  await customer.put(`/me/addresses/${dads.id}`, { ...DADS, label: 'Papa' });
  const labels = (await customer.get('/bookings')).items.map(({ addressLabel }) => addressLabel);
  expect(labels).toEqual(['Papa', 'Let flat', 'Papa', null, null]);
  expect(JSON.stringify([await pro.get('/bookings'), await pro.get('/me/export')])).not.toMatch(
    /Papa|Let flat/,
  );
});

test('an operator removes a contact, which then cannot be put back', async () => {
  const [[customer, pro], operator] = await Promise.all([newParties(server), newOperator(server)]);
  const booking = await newBooking(customer, pro, { ...ARTHUR, status: 'confirmed' });
  const { body: made } = await report(pro, 'booking', booking);
  await uphold(operator, made, await itemsOf(operator, made, 'contact'), 'A stranger’s number.');
  expect(await customer.get(`/bookings/${booking.id}`)).toMatchObject(NOBODY);
  expect((await customer.send('PUT', `/jobs/${booking.jobId}/contact`, ARTHUR)).code).toBe('invalid');
});
