-- Counts alone: no row says who searched, what they typed or where they stood.
create table unmet_searches (
  town_id bigint not null,
  -- Null for a search that asked for no trade in particular.
  trade text,
  day date not null,
  count integer not null default 1,
  unique nulls not distinct (town_id, trade, day)
);
create index on unmet_searches (day);

create index users_by_joining on users (created_at, id);
create index tradespeople_by_joining on users (created_at, id) where role = 'tradesperson';
create index bookings_unanswered on bookings (status, slot_start, id) where status in ('requested', 'expired');
