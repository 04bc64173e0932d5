-- Unlogged: counting costs no disk flush, and a crash only forgets the counts.
create unlogged table rate_limits (
  key_hash bytea primary key,
  hits integer not null,
  ends_at timestamptz not null
);
