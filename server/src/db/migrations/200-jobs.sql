-- Splits each booking into its client, its job, the visit itself and what happened to it.
-- These four tables have no foreign keys between them. One SERIALIZABLE transaction writes them all, and checking a
-- key reads an index page that other bookings write, so they would abort each other.

set local work_mem = '256MB';
set local maintenance_work_mem = '256MB';

-- A tradesperson's record of a person, who may have no account.
create table clients (
  id uuid not null default gen_random_uuid(),
  seq bigint generated always as identity,
  tradesperson_id uuid not null,
  user_id uuid,
  created_at timestamptz not null
);

-- One piece of work for a client.
create table jobs (
  id uuid not null default gen_random_uuid(),
  seq bigint generated always as identity,
  client_id uuid not null,
  -- These two repeat the client's, here and on bookings, so that each party's lists come from an index.
  tradesperson_id uuid not null,
  customer_id uuid,
  -- The service as it was when booked: editing or removing it never rewrites history.
  service_id uuid not null,
  service_name text not null,
  price_from numeric,
  agreed_price numeric,
  currency text not null,
  trades text[] not null,
  timezone text not null,
  -- The place and the description are emptied when the customer's data is purged.
  address_line text,
  flat text,
  access_notes text,
  area text,
  lat double precision,
  lon double precision check ((lat is null) = (lon is null)),
  exact_position boolean not null default false,
  description text not null,
  photo_ids uuid[] not null default '{}',
  -- Set by a block, for good: the parties no longer see the address or each other's phone number.
  contact_ended boolean not null default false,
  -- How the customer's wait for an answer ended, unless they withdrew first.
  answer text check (answer in ('confirmed', 'declined', 'expired')),
  answered_at timestamptz,
  idempotency_key text,
  created_at timestamptz not null
);

-- What happened to a job's bookings. Rows are only ever added.
create table job_events (
  job_id uuid not null,
  seq bigint generated always as identity,
  booking_id uuid not null,
  -- Null for the clock or an operator.
  actor_id uuid,
  at timestamptz not null,
  kind text not null,
  -- The booking's status after it.
  status text not null
);

insert into clients (tradesperson_id, user_id, created_at)
select tradesperson_id, customer_id, min(created_at) from bookings group by 1, 2 order by 3;

insert into jobs (
  id, client_id, tradesperson_id, customer_id, service_id, service_name, price_from, agreed_price, currency, trades,
  timezone, address_line, flat, access_notes, area, lat, lon, exact_position, description, photo_ids,
  contact_ended, answer, answered_at, idempotency_key, created_at)
-- Each job takes its booking's id, so messages and reviews already point at it.
select b.id, clients.id, b.tradesperson_id, customer_id, service_id, service_name, price_from, agreed_price, currency,
  trades, timezone, address_line, flat, access_notes, area, lat, lon, exact_position, description, photo_ids,
  was_blocked or (customer_id, b.tradesperson_id) in (
    select blocker_id, blocked_id from blocks union all select blocked_id, blocker_id from blocks),
  case when minutes_to_answer is not null then status_history -> 1 ->> 'status' end,
  case when minutes_to_answer is not null then (status_history -> 1 ->> 'at')::timestamptz end,
  idempotency_key, b.created_at
from bookings b join clients on clients.tradesperson_id = b.tradesperson_id and user_id = customer_id
order by b.seq;

insert into job_events (job_id, booking_id, actor_id, at, kind, status)
select id, id, step.by, step.at,
  case when step.status = 'in_progress' then 'started'
    when step.status = 'cancelled' and cancel_cause <> 'choice' then 'called_off'
    else step.status end,
  step.status
from bookings, rows from (jsonb_to_recordset(status_history) as (status text, at timestamptz, by uuid))
  with ordinality step
order by seq, ordinality;

alter table messages drop constraint messages_booking_id_fkey;
alter table messages rename booking_id to job_id;
alter index messages_booking_id_seq_idx rename to messages_job_id_seq_idx;
alter table reviews drop constraint reviews_booking_id_fkey;
alter table reviews rename booking_id to job_id;
alter index reviews_booking_id_key rename to reviews_job_id_key;

alter table bookings drop column minutes_to_answer, drop column kept;
drop function minutes_to_first_change;
drop index bookings_diary, bookings_unanswered, bookings_made_and_lost, bookings_next_reminder_at_idx;

-- When the minute job next has something to do for it: a reminder, or a request's expiry.
alter table bookings rename next_reminder_at to due_at;
update bookings set due_at = slot_start where status = 'requested' and due_at is null;

-- The job's position to two decimals, which is all that travel times use. With it a diary comes from one index.
alter table bookings rename lat to near_lat;
alter table bookings rename lon to near_lon;

alter table bookings
  alter column near_lat type double precision using floor(near_lat * 100 + 0.5) / 100,
  alter column near_lon type double precision using floor(near_lon * 100 + 0.5) / 100,
  drop column idempotency_key, drop column service_id, drop column service_name, drop column price_from,
  drop column agreed_price, drop column currency, drop column duration_minutes, drop column trades,
  drop column timezone, drop column address_line, drop column flat, drop column access_notes, drop column area,
  drop column exact_position, drop column description, drop column photo_ids,
  drop column status_history, drop column closed_at, drop column reviewed, drop column was_blocked,
  alter column customer_id drop not null,
  -- Generating it writes the table afresh, without the dropped columns. An update would double its size.
  add column job_id uuid not null generated always as (id) stored;
alter table bookings alter column job_id drop expression;

-- Keys and indexes come last, since building them once is much faster than keeping them up row by row.
alter table clients add primary key (id), add unique (user_id, tradesperson_id),
  add foreign key (tradesperson_id) references users, add foreign key (user_id) references users;
create index on clients (tradesperson_id, seq);

alter table jobs add primary key (id),
  add foreign key (tradesperson_id) references users, add foreign key (customer_id) references users;
create index on jobs (tradesperson_id, seq);
create index on jobs (customer_id, seq);
create index on jobs (created_at, answer) where customer_id is not null;
create unique index on jobs (customer_id, idempotency_key) where idempotency_key is not null;

alter table job_events add primary key (job_id, seq);

create index on bookings (job_id);
create index on bookings (due_at) where due_at is not null;
create index bookings_diary on bookings (tradesperson_id, slot_start) include (slot_end, near_lat, near_lon, id)
  where active;

alter table messages add foreign key (job_id) references jobs;
alter table reviews add foreign key (job_id) references jobs;

analyze clients, jobs, bookings, job_events;
