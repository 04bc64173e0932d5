create extension if not exists btree_gist;

create table bookings (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  idempotency_key text,
  customer_id uuid not null references users,
  tradesperson_id uuid not null references users,
  -- The service as it was when booked: editing or removing it never rewrites history.
  service_id uuid not null,
  service_name text not null,
  price_from numeric,
  currency text not null,
  duration_minutes integer not null,
  trades text[] not null,
  timezone text not null,
  agreed_price numeric,
  slot_start timestamptz not null,
  slot_end timestamptz not null check (slot_end > slot_start),
  -- When it was confirmed or, after that, last moved.
  slot_agreed_at timestamptz,
  next_reminder_at timestamptz,
  -- What the tradesperson has said of their arrival. A move clears both.
  delay_minutes integer not null default 0 check (delay_minutes >= 0),
  set_off_at timestamptz,
  -- The job's place and description are emptied when the customer's data is purged.
  address_line text,
  flat text,
  access_notes text,
  area text,
  lat double precision,
  lon double precision,
  description text not null,
  photo_ids uuid[] not null default '{}',
  status text not null check (
    status in ('requested', 'confirmed', 'in_progress', 'completed', 'declined', 'cancelled', 'expired')
  ),
  active boolean not null generated always as (status in ('requested', 'confirmed', 'in_progress')) stored,
  status_history jsonb not null,
  cancel_reason text,
  cancel_cause text check (cancel_cause in ('choice', 'deletion', 'block', 'suspension', 'no_show')),
  -- The party who cancelled, left, blocked, was suspended or did not turn up.
  cancel_side text check (cancel_side in ('customer', 'tradesperson')),
  -- The party said not to have turned up, and until when they can dispute it. A dispute clears the deadline.
  no_show_side text check (no_show_side in ('customer', 'tradesperson')),
  no_show_deadline timestamptz,
  closed_at timestamptz,
  reviewed boolean not null default false,
  -- A block that has since been lifted came between the parties. What it hid of this job stays hidden.
  was_blocked boolean not null default false,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  constraint no_double_booking
    exclude using gist (tradesperson_id with =, tstzrange(slot_start, slot_end) with &&) where (active)
);
create index bookings_diary on bookings (tradesperson_id, slot_start) include (slot_end, lat, lon, id) where active;
create index on bookings (customer_id, active, slot_start, seq);
create index on bookings (tradesperson_id, active, slot_start, seq);
create index bookings_unanswered on bookings (slot_start) where status = 'requested';
create index on bookings (next_reminder_at) where next_reminder_at is not null;
create index on bookings (no_show_deadline) where active and no_show_deadline is not null;
create unique index on bookings (customer_id, idempotency_key) where idempotency_key is not null;
