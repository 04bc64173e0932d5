-- A list of clients is sorted and searched by this, which is too slow to work out for thousands at each read.
alter table users add column plain_name text collate "C" generated always as (plain_words(display_name)) stored;
