create table qualifications (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  tradesperson_id uuid not null references users,
  kind text not null check (kind in ('licence', 'certificate', 'insurance')),
  title text not null,
  issuer text not null,
  number text not null,
  photo_id uuid not null,
  version integer not null default 1,
  expires_on date,
  -- The end of that day in its owner's zone, or the far future.
  lapses_at timestamptz not null,
  -- First the warning, then the lapse.
  next_notice_at timestamptz,
  checked_on date,
  rejection_reason text check (checked_on is null or rejection_reason is null)
);
create index on qualifications (tradesperson_id, seq);
create index qualifications_to_check on qualifications (seq) where checked_on is null and rejection_reason is null;
create index on qualifications (next_notice_at);
