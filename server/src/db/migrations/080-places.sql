-- Towns, postcodes and streets: everything that is found by name.
create table places (
  -- A hash of what identifies the place in its source, so that importing it again finds the same row.
  id bigint primary key,
  position point not null,
  -- A street has that of its town.
  population integer not null,
  word_count smallint not null,
  kind text not null check (kind in ('town', 'postcode', 'street')),
  name text not null,
  city text not null,
  postcode text,
  county text,
  state text,
  -- Only where people write one, as in "Springfield, IL".
  state_code text,
  country_code text,
  -- See features/places/text/terms.ts.
  terms tsvector not null,
  -- As plain words, with a comma between names.
  other_names text not null
);
create index places_by_term on places using gin (terms);
create index towns_by_position on places using spgist (position) where kind = 'town';

-- No foreign key: places are never deleted, and checking one for each house would slow every import.
create table houses (
  street_id bigint not null,
  position point not null,
  number integer not null,
  -- The number as written, with any suffix: "8 bis".
  label text collate "C" not null,
  primary key (street_id, number, label)
);
create index houses_by_position on houses using spgist (position);

-- The words that a misspelling can be corrected to.
create table place_words (word text collate "C" primary key);

-- What has been imported, for the credits and so that the bundled towns are loaded once.
create table place_sources (name text primary key);
