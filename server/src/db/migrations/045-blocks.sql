create table blocks (
  seq bigint generated always as identity,
  blocker_id uuid not null references users,
  blocked_id uuid not null references users,
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id)
);
create index on blocks (blocked_id, blocker_id);
