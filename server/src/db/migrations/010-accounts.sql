-- A deleted account keeps an emptied row, so that the other party keeps the bare booking.
create table users (
  id uuid primary key default gen_random_uuid(),
  role text not null check (role in ('customer', 'tradesperson')),
  email text unique,
  password_hash text,
  display_name text not null,
  phone text,
  photo_id uuid,
  language text not null default 'en',
  notifications_on boolean not null default true,
  is_operator boolean not null default false,
  -- Set for as long as the account is suspended.
  suspension_reason text,
  created_at timestamptz not null,
  deletion_requested_at timestamptz,
  purged_at timestamptz
);
create index users_to_purge on users (deletion_requested_at)
  where deletion_requested_at is not null and purged_at is null;

-- One row for each signed-in device.
create table sessions (
  id uuid primary key default gen_random_uuid(),
  token_hash bytea not null unique,
  user_id uuid not null references users,
  created_at timestamptz not null,
  last_used_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (last_used_at);

-- A new code replaces the earlier one.
create table reset_codes (
  user_id uuid primary key references users,
  code_hash text not null,
  tries_left integer not null,
  expires_at timestamptz not null
);

create table saved_addresses (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users,
  label text not null,
  line text not null,
  city text not null,
  postcode text,
  lat double precision not null,
  lon double precision not null,
  flat text,
  access_notes text,
  -- The default is the preferred address or, without one, the oldest.
  preferred boolean not null default false
);
create index on saved_addresses (user_id);
