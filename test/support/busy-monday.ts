import { newBooking, newCustomer, newTradesperson, PARIS } from './people';
import type { TestServer } from './test-server';

/**
 * Three confirmed jobs of an hour, at 09:00, 10:30 and 13:00, with the clock at 08:30.
 * Each journey takes 14 minutes and packing up 10, which leaves 6 and 66 minutes to spare.
 */
export async function busyMonday(server: TestServer) {
  const plumber = await newTradesperson(server, {
    availability: { slotMinutes: 30, bufferMinutes: 10, travelKmh: 20 },
  });
  async function visit(name: string, slotStart: string, lat: number, addressLine: string) {
    const customer = await newCustomer(server, name);
    const { id } = await newBooking(customer, plumber, { status: 'confirmed', slotStart, lat, addressLine });
    return { customer, id: id as string, path: `/bookings/${id}` };
  }
  const visits = await Promise.all([
    visit('Camille Durand', '2027-01-11T08:00Z', PARIS.lat, '4 Rue Exemple'),
    visit('Hugo Lefort', '2027-01-11T09:30Z', 48.9, '31 Avenue Exemple'),
    visit('Inès Morel', '2027-01-11T12:00Z', PARIS.lat, '8 Place Exemple'),
  ]);
  await server.travelTo('2027-01-11T07:30Z');
  return { plumber, visits };
}
