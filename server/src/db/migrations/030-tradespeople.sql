create table profiles (
  user_id uuid primary key references users,
  bio text not null,
  trades text[] not null,
  skills text[] not null,
  base_lat double precision not null,
  base_lon double precision not null,
  base_label text,
  service_radius_km integer not null check (service_radius_km between 1 and 100),
  timezone text not null,
  active boolean not null,
  -- When the last of their checked qualifications lapses.
  checked_until timestamptz,
  -- Of the reviews on show. Whole numbers, so that the mean never drifts.
  rating_sum integer not null default 0,
  rating_count integer not null default 0
);

create table services (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  tradesperson_id uuid not null references users,
  name text not null,
  price_from numeric,
  currency text not null,
  duration_minutes integer not null check (duration_minutes between 5 and 720)
);
create index on services (tradesperson_id, seq);

create table availability (
  tradesperson_id uuid primary key references users,
  slot_minutes integer not null check (slot_minutes in (30, 60, 90, 120)),
  rules jsonb not null,
  blocked_dates date[] not null,
  buffer_minutes integer not null default 0,
  travel_kmh double precision
);

create table busy_times (
  id uuid primary key default gen_random_uuid(),
  tradesperson_id uuid not null references users,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  note text
);
create index on busy_times (tradesperson_id, ends_at);
create index on busy_times (ends_at);
