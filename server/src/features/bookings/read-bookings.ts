import type { Proposal } from '@tradesman/contract/api/bookings';
import type { Role } from '@tradesman/contract/rules/roles';
import type { Language } from '@tradesman/contract/text/language';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Db, Tables } from '../../db/schema';
import type { Caller } from '../../http/access';
import { notFound } from '../../http/api-error';
import { blockedBetween } from '../blocks/blocked-between';

interface StoredParty {
  id: string;
  displayName: string;
  photoId: string | null;
  phone: string | null;
  language: Language;
  deleted: boolean;
  suspended: boolean;
  unreadMessages: number;
}

export interface StoredProposal extends Pick<
  Proposal,
  'id' | 'slotStart' | 'price' | 'status' | 'bookingStatus'
> {
  proposer: Role;
  updatedAt: string;
}

/** All that is known of a booking. Only `showBooking` decides how much of it leaves the server. */
export interface StoredBooking extends Omit<
  Selectable<Tables['bookings']>,
  'idempotencyKey' | 'nextReminderAt'
> {
  customer: StoredParty;
  tradesperson: StoredParty;
  baseLat: number | null;
  baseLon: number | null;
  blocked: boolean;
  /** A job that a block or suspension spared can be finished, but not moved or repriced. */
  frozen: boolean;
  /** The accepted ones and the open one, oldest first. */
  proposals: StoredProposal[];
}

const party = (userId: RawBuilder<unknown>): RawBuilder<StoredParty> => sql`(
  select row_to_json(party) from (
    select id, display_name as "displayName", photo_id as "photoId", phone, language,
      deletion_requested_at is not null as deleted, suspension_reason is not null as suspended,
      (select count(*) from messages
       where booking_id = booking.id and recipient_id = users.id and not read) as "unreadMessages"
    from users where id = ${userId}) party)`;

// Named one by one: a prepared `select *` fails on running servers once a migration adds a column.
const WITH_PARTIES = sql`
  select id, seq, customer_id, tradesperson_id,
    service_id, service_name, price_from, agreed_price, booking.currency, duration_minutes, booking.trades,
    booking.timezone, slot_start, slot_end, slot_agreed_at, delay_minutes, set_off_at,
    address_line, flat, access_notes, area, lat, lon, exact_position, description, booking.photo_ids,
    status, booking.active, status_history, cancel_reason, cancel_cause, cancel_side,
    no_show_side, no_show_deadline, reviewed, was_blocked, closed_at, booking.created_at, booking.updated_at,
    ${party(sql`booking.customer_id`)} as customer,
    ${party(sql`booking.tradesperson_id`)} as tradesperson,
    profiles.base_lat, profiles.base_lon,
    ${blockedBetween(sql.raw('booking.customer_id'), sql.raw('booking.tradesperson_id'))} as blocked,
    to_json(array(
      select json_build_object(
        'id', id, 'proposer', proposer, 'slotStart', slot_start, 'price', price, 'status', status,
        'updatedAt', updated_at, 'bookingStatus', booking_status)
      from proposals where booking_id = booking.id and status in ('open', 'accepted') order by seq)) as proposals
  from booking
  left join profiles on profiles.user_id = booking.tradesperson_id
  order by booking.slot_start, booking.seq`;

/** Runs a statement that selects or returns whole rows of `bookings`, and gives them soonest first. */
export async function readBookings(db: Db, statement: RawBuilder<unknown>): Promise<StoredBooking[]> {
  const query = sql<Omit<StoredBooking, 'frozen'>>`with booking as (${statement}) ${WITH_PARTIES}`;
  return (await query.execute(db)).rows.map((row) =>
    Object.assign(row, { frozen: row.blocked || row.customer.suspended || row.tradesperson.suspended }),
  );
}

export function hasParty({ id, role }: Pick<Caller, 'id' | 'role'>): RawBuilder<boolean> {
  return role === 'customer' ? sql`customer_id = ${id}` : sql`tradesperson_id = ${id}`;
}

export async function readBooking(db: Db, statement: RawBuilder<unknown>): Promise<StoredBooking> {
  const [booking] = await readBookings(db, statement);
  if (!booking) throw notFound();
  return booking;
}

export function readOwnBooking(db: Db, bookingId: string, caller: Caller): Promise<StoredBooking> {
  return readBooking(
    db,
    sql`select * from bookings where id = ${bookingId} and ${caller.id} in (customer_id, tradesperson_id)`,
  );
}
