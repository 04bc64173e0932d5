-- What is known of the address that an account has, and of those it had lately.
create table email_addresses (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  email text not null,
  -- Disowned: whoever reads it said "This is not me".
  status text not null default 'unconfirmed' check (status in ('unconfirmed', 'confirmed', 'disowned')),
  -- The secret in its mails' links: 244 random bits.
  link_key text not null unique
    default translate(encode(uuid_send(gen_random_uuid()) || uuid_send(gen_random_uuid()), 'base64'), '+/=', '-_'),
  -- Null while it is the account's address.
  left_at timestamptz,
  unique (user_id, email)
);
create index on email_addresses (left_at) where left_at is not null;

insert into email_addresses (user_id, email) select id, email from users where email is not null;
