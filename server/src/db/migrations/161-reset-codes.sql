-- Each network that asks has a code of its own, so that a stranger's request replaces nobody else's.
alter table reset_codes
  add column asker text not null default '',
  drop constraint reset_codes_pkey,
  add primary key (user_id, asker);
alter table reset_codes rename column tries_left to tries_for_others;
