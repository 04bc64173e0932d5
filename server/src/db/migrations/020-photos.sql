create table photos (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  owner_id uuid not null references users,
  -- Decides who sees it. Null until it is first used, and never changed after that.
  use text check (use in ('job', 'profile', 'past_work', 'qualification')),
  -- When it will be removed, unless it is then found attached to something.
  expires_at timestamptz,
  created_at timestamptz not null,
  thumbnail bytea not null,
  image bytea not null
);
-- A JPEG is compressed already.
alter table photos alter thumbnail set storage external, alter image set storage external;
create index on photos (owner_id, use, seq);
create index on photos (expires_at) where expires_at is not null;
