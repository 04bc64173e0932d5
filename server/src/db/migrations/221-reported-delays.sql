-- The delay reported for this very job. `delay_minutes` is more when the job before it passes on a longer one.
alter table bookings add column reported_delay_minutes integer not null default 0 check (reported_delay_minutes >= 0);

-- A stored delay was reported for its job, unless it is exactly what an earlier job's delay leaves after the slack
-- between the two.
with late as (
  select bookings.id, bookings.tradesperson_id, slot_start, slot_end, delay_minutes,
    radians(floor(lat * 100 + 0.5) / 100) as lat, radians(floor(lon * 100 + 0.5) / 100) as lon
  from bookings join jobs on jobs.id = job_id
  where delay_minutes > 0
), carried as (
  select job.id
  from late job
    join late earlier using (tradesperson_id)
    join availability using (tradesperson_id),
    lateral (
      select 2 * 6371 * asin(sqrt(
        sin((job.lat - earlier.lat) / 2) ^ 2 + cos(job.lat) * cos(earlier.lat) * sin((job.lon - earlier.lon) / 2) ^ 2
      )) as km, extract(epoch from job.slot_start - earlier.slot_end) / 60 as minutes
    ) apart
  where apart.minutes between 0 and 24 * 60
    and job.delay_minutes = earlier.delay_minutes
      - greatest(0, apart.minutes - buffer_minutes - coalesce(ceil(apart.km / travel_kmh * 60), 0))
)
update bookings set reported_delay_minutes = delay_minutes
where id in (select id from late except select id from carried);
