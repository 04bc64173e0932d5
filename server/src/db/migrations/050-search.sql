create extension if not exists cube;

-- One row for each visible tradesperson, with all that search filters and sorts by. It is derived from the other
-- tables, and rewritten under the tradesperson's lock by whatever changes them.
create table listings (
  tradesperson_id uuid primary key references users,
  lat double precision not null,
  lon double precision not null,
  -- The service radius, as a chord.
  reach double precision not null,
  -- 0 without reviews.
  rating_avg double precision not null,
  checked_until timestamptz not null,
  rating_count integer not null,
  trade_bits integer not null,
  -- A thin belt of latitude.
  band integer not null,
  -- In minutes since 1970: the first bookable minute when the row was written, the one from which it is due to be
  -- rewritten, and the first free start after those listed, if there was one.
  listed_from integer not null,
  refresh_from integer not null,
  later_start integer,
  -- The base in three dimensions, in kilometres from the centre of the Earth.
  place cube not null,
  -- The shortest service's next starts, in minutes after `listed_from`, were no travel needed. Travel only removes
  -- starts, so these are lower bounds. `certain` marks those that no journey within the service area can remove.
  starts smallint[] not null,
  certain bit varying not null,
  -- Each with a space before it. `short_words` is the same, unless that would be too long for an index.
  words text not null,
  short_words text generated always as (case when octet_length(words) <= 1500 then words end) stored,
  trades text[] not null,
  timezone text not null,
  shortest_service_id uuid not null,
  shortest_minutes integer not null
) with (autovacuum_vacuum_scale_factor = 0.002, autovacuum_vacuum_insert_scale_factor = 0.002);

-- A search reads one of these alone, since they keep neighbours together while the table scatters them. That only
-- works on vacuumed pages, hence the eager settings above. The narrowest that will do is much the fastest, which
-- the planner cannot tell: so the wider two have a condition that always holds, and a query names it to get them.
create index listings_brief on listings (band, lon, rating_avg)
  include (trade_bits, rating_count, checked_until, lat, reach, tradesperson_id, place);
create index listings_with_words on listings (band, lon, rating_avg)
  include (trade_bits, rating_count, checked_until, lat, reach, tradesperson_id, place, short_words)
  where words <> '';
create index listings_with_starts on listings (band, lon, rating_avg)
  include (trade_bits, rating_count, checked_until, lat, reach, tradesperson_id,
    listed_from, refresh_from, later_start, place, starts, certain, short_words)
  where listed_from >= 0;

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
