create table reviews (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  booking_id uuid not null unique references bookings,
  customer_id uuid not null references users,
  tradesperson_id uuid not null references users,
  service_name text not null,
  stars integer not null check (stars between 1 and 5),
  comment text,
  reply text,
  first_replied_at timestamptz,
  hidden boolean not null default false,
  created_at timestamptz(3) not null
);
create index on reviews (tradesperson_id, created_at, seq) include (stars, hidden);
create index on reviews (customer_id);

-- How many of a tradesperson's reviews on show gave one star, two, and so on to five.
create table star_counts (
  tradesperson_id uuid primary key references users,
  counts integer[] not null
);
