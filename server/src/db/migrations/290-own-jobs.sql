-- What the tradesperson has noted. For a client with an account, a null name stands for the account's.
alter table clients
  add column name text check (name is not null or user_id is not null),
  add column phone text,
  add column email text,
  add column address_line text,
  add column note text,
  add column trusted boolean not null default false;

-- A job that the tradesperson enters has no customer, and its title need not be one of their services.
alter table jobs alter column service_id drop not null;
create index on jobs (client_id, seq);
