-- What a customer found wrong with a completed job.
create table problems (
  id uuid primary key,
  seq bigint generated always as identity,
  job_id uuid not null references jobs,
  customer_id uuid not null references users,
  tradesperson_id uuid not null references users,
  description text not null,
  -- Their use is 'message', since they are sent to the same person on the same terms.
  photo_ids uuid[] not null,
  -- False if the two could not talk when it was raised. The tradesperson then never sees it.
  shared boolean not null,
  status text not null,
  unsettled boolean not null generated always as (status in ('open', 'referred')) stored,
  -- What happened to it, who did it and when, oldest first.
  steps jsonb not null,
  operator_note text,
  -- When the minute job next looks at an open one: to warn both parties, or to send it to the operators.
  due_at timestamptz,
  updated_at timestamptz not null,
  created_at timestamptz not null
);
create unique index one_unsettled_problem on problems (job_id) where unsettled;
create index on problems (job_id, seq);
create index on problems (customer_id, seq);
create index on problems (tradesperson_id, seq);
