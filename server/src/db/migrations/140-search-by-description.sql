drop index listings_brief, listings_with_words, listings_with_starts;

alter table listings
  drop column trade_bits,
  drop column shortest_service_id,
  drop column shortest_minutes,
  -- Like `certain`, for the longest service, and so for whichever one a search shows.
  add column certain_for_any_service bit varying not null default '',
  -- Holds at least the words of the tradesperson's name, each cut to 20 letters.
  add column name_words tsvector;

-- These values give exact results, only more slowly. The minute job rewrites every listing when it next runs.
update listings set refresh_from = 0,
  name_words = array_to_tsvector(array(select left(word, 20) from string_to_table(words, ' ') word where word <> ''));

alter table listings
  alter column certain_for_any_service drop default,
  alter column name_words set not null;

-- It holds all that a search filters and sorts by, since it keeps neighbours together and the table scatters them.
create index listings_by_position on listings (band, lon)
  include (lat, reach, rating_avg, checked_until, tradesperson_id, rating_count, listed_from, refresh_from, later_start,
    place, trades, starts, certain, certain_for_any_service, short_words);
create index listings_by_name on listings using gin (name_words) with (fastupdate = off);
analyze listings;
