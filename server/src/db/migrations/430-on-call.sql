alter table profiles
  -- What they usually charge. Either may be left unsaid.
  add column callout_fee numeric,
  add column hourly_rate numeric,
  add column rates_currency text,
  -- They take urgent calls, at these rates, for as long as this lies ahead.
  add column on_call_until timestamptz,
  add column on_call_rates jsonb;

alter table listings add column on_call_until timestamptz;
-- An index of their own, so that the one that every other search reads gets no wider.
create index listings_on_call on listings (band, lon, on_call_until) where on_call_until is not null;

-- For an urgent call: the tradesperson's rates at the moment when it was made.
alter table jobs add column urgent_rates jsonb;

alter table notifications add column urgent boolean not null default false;
