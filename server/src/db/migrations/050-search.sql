create extension if not exists cube;

-- One row for each visible tradesperson, with all that search filters and sorts by. It is derived from the other
-- tables, and rewritten under the tradesperson's lock by whatever changes them.
create table listings (
  tradesperson_id uuid primary key references users,
  lat double precision not null,
  lon double precision not null,
  service_radius_km integer not null,
  -- 0 without reviews.
  rating_avg double precision not null,
  rating_count integer not null,
  trades text[] not null,
  computed_at timestamptz not null
);

-- A new booking only removes starts, so the stored ones remain a lower bound and it is enough to note the doubt.
-- This blind insert, unlike an update of the listing, cannot make SERIALIZABLE bookings conflict.
create table newly_booked (tradesperson_id uuid primary key);

create function note_newly_booked() returns trigger language plpgsql as $$
begin
  insert into newly_booked values (new.tradesperson_id) on conflict do nothing;
  return null;
end $$;
create trigger note_newly_booked after insert on bookings
  for each row when (new.active) execute function note_newly_booked();
