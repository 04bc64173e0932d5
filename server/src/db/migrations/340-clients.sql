-- Lower-case words, without accents or punctuation: "O'Hare, Zoé" gives "ohare zoe".
create function plain_words(text) returns text language sql immutable strict parallel safe
  return trim(regexp_replace(
    replace(lower(unaccent('unaccent', normalize($1, nfkc))), '''', ''), '[[:punct:][:space:]]+', ' ', 'g'));

alter table clients
  -- The import that added them, by which a repeat of it is known.
  add column import_id uuid,
  -- Set by a removal, to the `seq` of their latest job. A later job puts them back in the list.
  add column removed_after_job bigint,
  add column name_words text collate "C" generated always as (plain_words(name)) stored,
  add column other_words text collate "C" generated always as (
    plain_words(coalesce(address_line, '') || ' ' || coalesce(email, ''))) stored,
  -- The digits of each number, since further phone numbers go in the note.
  add column numbers text collate "C" generated always as (regexp_replace(
    translate(replace(coalesce(phone, '') || ',' || coalesce(note, ''), '(0)', ''), ' .()-/', ''),
    '[^0-9]+', ' ', 'g')) stored;
