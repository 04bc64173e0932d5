-- A job that was asked for without a slot. The jobs of one enquiry share its id.
create table enquiries (
  job_id uuid primary key references jobs,
  id uuid not null,
  customer_id uuid not null references users,
  tradesperson_id uuid not null references users,
  urgent boolean not null,
  status text not null check (status in ('open', 'agreed', 'declined', 'closed', 'lapsed')),
  reason text,
  lapses_at timestamptz not null,
  -- When the minute job next has something to do for it: a reminder, or its lapse.
  due_at timestamptz,
  updated_at timestamptz not null
);
create index on enquiries (id);
create index on enquiries (customer_id, status);
create index on enquiries (tradesperson_id, status);
create index on enquiries (due_at) where due_at is not null;

-- A price, visits or both, on offer. One with no lines offers visits alone.
create table quotes (
  id uuid primary key,
  seq bigint generated always as identity,
  job_id uuid not null references jobs on delete cascade,
  customer_id uuid references users,
  tradesperson_id uuid not null references users,
  title text,
  note text,
  currency text not null,
  prices_include_tax boolean not null,
  lines jsonb not null,
  visits jsonb not null,
  look_only boolean not null,
  adds boolean not null,
  -- The job's agreed price once this is accepted.
  agreed_total numeric,
  -- One that is still open at `expires_at` has expired.
  status text not null
    check (status in ('open', 'accepted', 'declined', 'withdrawn', 'replaced', 'expired', 'closed')),
  new_dates_asked boolean not null default false,
  -- It was accepted with no visit to come, and none has been booked since.
  awaits_dates boolean not null default false,
  expires_at timestamptz not null,
  created_at timestamptz not null,
  updated_at timestamptz not null
);
create index on quotes (job_id, seq);
create index on quotes (customer_id, seq);
create index on quotes (tradesperson_id, seq);
create unique index one_open_quote on quotes (job_id, (lines = '[]')) where status = 'open';

-- For what concerns a whole job and not one of its bookings.
alter table notifications add column job_id uuid;
create index on notifications (job_id) where job_id is not null;
