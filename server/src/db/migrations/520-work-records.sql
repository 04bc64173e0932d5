alter table photos drop constraint photos_use_check,
  add check (use in ('job', 'message', 'work', 'profile', 'past_work', 'qualification'));

-- What the tradesperson says was done at a job, and when it wants doing again.
create table work_records (
  job_id uuid primary key references jobs on delete cascade,
  seq bigint generated always as identity,
  customer_id uuid references users,
  tradesperson_id uuid not null references users,
  note text,
  photo_ids uuid[] not null default '{}',
  due_again_months integer,
  due_on date check ((due_on is null) = (due_again_months is null)),
  -- Who is reminded, and whether they want to be.
  reminded_id uuid not null generated always as (coalesce(customer_id, tradesperson_id)) stored,
  reminder_on boolean not null default true,
  -- When the minute job looks at it. Null once it has.
  remind_at timestamptz,
  created_at timestamptz not null
);
create index on work_records (customer_id, seq);
create index on work_records (tradesperson_id, seq);
create index on work_records (reminded_id, due_on, seq) where due_on is not null;
create index on work_records (remind_at) where remind_at is not null;
create index on work_records using gin (photo_ids) where photo_ids <> '{}';
