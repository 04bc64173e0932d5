-- What a tradesperson's papers say of them, and how far their two series have got.
create table businesses (
  user_id uuid primary key references users,
  seller jsonb,
  ways_to_pay jsonb,
  first_invoice_number integer not null default 1,
  -- Their language at their first invoice, which gives every number its letters.
  numbered_in text,
  invoices_issued integer not null default 0,
  credit_notes_issued integer not null default 0,
  -- What their invoices take of the account's allowance.
  bytes integer not null default 0
);

-- Invoices and credit notes. Each keeps its own copy of all that its PDF shows.
create table invoices (
  id uuid primary key,
  seq bigint generated always as identity,
  job_id uuid not null references jobs on delete cascade,
  -- Its job's client, by whom it is listed and erased.
  client_id uuid not null,
  customer_id uuid references users,
  tradesperson_id uuid not null references users,
  kind text not null check (kind in ('invoice', 'credit_note')),
  number text not null,
  -- An invoice and the credit note that cancels it name each other.
  counterpart_id uuid unique,
  deposit boolean not null,
  -- The bookings whose work it bills.
  visit_ids uuid[] not null default '{}',
  -- It was issued after a block or a suspension.
  while_frozen boolean not null default false,
  language text not null,
  title text not null,
  note text,
  -- One that was issued without these two takes the first that its tradesperson gives.
  seller jsonb,
  ways_to_pay jsonb,
  -- The legal name or, until there is one, the display name. Like the client's, it is null once erased.
  seller_name text,
  client_name text,
  client_address text,
  currency text not null,
  prices_include_tax boolean not null,
  lines jsonb not null,
  net numeric not null,
  tax numeric not null,
  total numeric not null check (total >= 0 and total = net + tax),
  taxes jsonb not null,
  issued_on date not null,
  due_date date not null,
  -- The end of the due date where the tradesperson works.
  overdue_at timestamptz not null,
  -- Null once the parties have been reminded.
  remind_at timestamptz,
  -- The sum of its payments.
  paid numeric not null default 0 check (paid between 0 and total),
  due numeric not null generated always as (case when counterpart_id is null then total - paid else 0 end) stored,
  said_paid_at timestamptz,
  created_at timestamptz not null,
  -- When it was issued, or last paid or credited.
  updated_at timestamptz not null,
  unique (tradesperson_id, number)
);
create index on invoices (job_id, seq);
create index on invoices (client_id, seq);
create index on invoices (customer_id, seq);
create index on invoices (tradesperson_id, seq);
create index invoices_unpaid on invoices (tradesperson_id, due_date, seq) where due > 0;
create index invoices_to_remind_of on invoices (remind_at) where due > 0 and remind_at is not null;

create table payments (
  id uuid primary key,
  seq bigint generated always as identity,
  invoice_id uuid not null references invoices on delete cascade,
  tradesperson_id uuid not null references users,
  amount numeric not null check (amount > 0),
  method text not null check (method in ('cash', 'transfer', 'other')),
  paid_on date not null,
  created_at timestamptz not null
);
create index on payments (invoice_id);
create index on payments (tradesperson_id, paid_on);
