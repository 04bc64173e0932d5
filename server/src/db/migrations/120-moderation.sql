-- Open reports. Settling one replaces it with an entry in the log.
create table reports (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity unique,
  reporter_id uuid not null references users,
  subject_id uuid not null references users,
  -- The other party to a message or review. The text may name them, so their deletion erases it too.
  other_party_id uuid references users,
  kind text not null check (kind in ('message', 'review', 'reply', 'profile')),
  target_id uuid not null,
  excerpt text not null,
  reason text not null,
  note text,
  created_at timestamptz not null
);
create index on reports (reporter_id);
create index on reports (subject_id);
create index on reports (other_party_id);

create table operator_actions (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity unique,
  -- Null for the command line.
  operator_id uuid references users,
  action text not null,
  subject_id uuid not null references users,
  other_party_id uuid references users,
  target_id uuid,
  detail text,
  created_at timestamptz not null
);
create index on operator_actions (operator_id);
create index on operator_actions (subject_id, action);
create index on operator_actions (other_party_id);

create index reviews_hidden on reviews (seq) where hidden is true;
create index users_suspended on users (display_name, id) where suspension_reason is not null;

-- Operators find an account by the words of its name, whatever their case and accents.
create extension if not exists unaccent;
create text search configuration names (copy = simple);
alter text search configuration names
  alter mapping for word, numword, hword, numhword, hword_part, hword_numpart with unaccent, simple;
create index users_by_name on users using gin (to_tsvector('names', display_name));
