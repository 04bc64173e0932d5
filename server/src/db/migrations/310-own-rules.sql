alter table availability
  add column notice_minutes integer not null default 120,
  add column extra_hours jsonb not null default '[]',
  add column auto_confirm text not null default 'nobody' check (auto_confirm in ('nobody', 'trusted', 'everyone'));

-- The minutes of notice that the tradesperson asks for beyond the minimum. `listed_from` includes them.
alter table listings add column extra_notice integer not null default 0;

drop index listings_by_position;
create index listings_by_position on listings (band, lon)
  include (lat, reach, rating_avg, checked_until, tradesperson_id, rating_count, listed_from, refresh_from, later_start,
    extra_notice, place, trades, starts, certain, certain_for_any_service, short_words);
