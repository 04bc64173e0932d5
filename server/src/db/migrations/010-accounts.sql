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
  deletion_requested_at timestamptz
);

-- One row for each signed-in device.
create table sessions (
  id uuid primary key default gen_random_uuid(),
  token_hash bytea not null unique,
  user_id uuid not null references users,
  created_at timestamptz not null,
  last_used_at timestamptz not null
);
create index on sessions (user_id);
