create table calendars (
  id uuid primary key,
  seq bigint generated always as identity,
  tradesperson_id uuid not null references users,
  name text not null,
  -- A secret, since it opens the whole calendar. Null for an uploaded file.
  url text,
  all_day_busy boolean not null,
  -- These four are of the last read that worked.
  read_at timestamptz not null,
  read_in_zone text not null,
  covers_until timestamptz not null,
  unreadable_events integer not null,
  tried_at timestamptz not null,
  -- Why the last try failed.
  problem text,
  -- When an address is next read, or a file's owner is warned that it is running out.
  due_at timestamptz
);
create index on calendars (tradesperson_id, seq);
create index on calendars (due_at);

alter table busy_times add column calendar_id uuid references calendars on delete cascade;
create index on busy_times (calendar_id) where calendar_id is not null;
-- A calendar brings a year of times, of which a month of slots reads only its own.
create index on busy_times (tradesperson_id, starts_at, ends_at);
drop index busy_times_tradesperson_id_ends_at_idx;
