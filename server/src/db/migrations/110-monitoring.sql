-- One row for each distinct fault. Neither table says who sent anything.
create table client_errors (
  fingerprint bytea primary key,
  -- Renewed each time the fault is seen.
  seq bigint generated always as identity unique,
  report jsonb not null,
  count bigint not null default 1,
  first_seen_at timestamptz not null,
  last_seen_at timestamptz not null
);

create table usage_counts (
  day date not null,
  event text not null,
  count bigint not null default 1,
  primary key (day, event)
);

-- The daily charts count bookings from these three alone.
create index bookings_made_and_unconfirmed on bookings (created_at)
  where status_history -> 1 ->> 'status' is distinct from 'confirmed';
create index bookings_made_and_confirmed on bookings (created_at) where status_history -> 1 ->> 'status' = 'confirmed';
create index bookings_made_and_lost on bookings (created_at) where status in ('declined', 'expired');
