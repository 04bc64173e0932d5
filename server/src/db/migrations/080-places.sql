-- Towns, postcodes and streets: everything that is found by name.
create table places (
  -- A hash of what identifies the place in its source, so that importing it again finds the same row.
  id bigint primary key,
  position point not null,
  population integer not null,
  word_count smallint not null,
  kind text not null check (kind in ('town', 'postcode', 'street')),
  name text not null,
  city text not null,
  postcode text,
  county text,
  state text,
  country_code text,
  terms tsvector not null,
  other_names text
);
create index places_by_term on places using gin (terms);
create index towns_by_position on places using spgist (position) where kind = 'town';

-- No foreign key: places are never deleted, and checking one would double the time of an import.
create table houses (
  street_id bigint not null,
  position point not null,
  number text collate "C" not null,
  primary key (street_id, number)
);
create index houses_by_position on houses using spgist (position);

-- What has been imported, for the credits.
create table place_sources (name text primary key);
