alter table bookings
  -- One of several that were booked together, or only a visit to look.
  add column booked_as text,
  -- How it stands among its job's other visits, rewritten whenever one of them changes. Null for a job's only one.
  add column series jsonb;

alter table reviews
  -- The bookings that were completed when it was written. Until now each job had one, whose id it took.
  add column visit_ids uuid[] not null generated always as (array[job_id]) stored,
  -- The id of the request that last replaced it, by which a repeat of that request is known.
  add column replacement_id uuid;
alter table reviews alter column visit_ids drop expression;
alter table reviews alter column visit_ids set default '{}';
