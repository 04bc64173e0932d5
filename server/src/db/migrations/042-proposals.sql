-- One that is still open when its booking closes has lapsed.
create table proposals (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  booking_id uuid not null references bookings,
  proposer text not null check (proposer in ('customer', 'tradesperson')),
  slot_start timestamptz,
  price numeric,
  status text not null default 'open' check (status in ('open', 'accepted', 'declined', 'replaced')),
  -- When it reached its status, and the booking's status then: together they place it on the timeline.
  updated_at timestamptz not null,
  booking_status text not null,
  check (slot_start is not null or price is not null)
);
create index on proposals (booking_id, seq);
create unique index one_open_proposal on proposals (booking_id) where status = 'open';
