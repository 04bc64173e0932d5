create table messages (
  id uuid primary key,
  seq bigint generated always as identity,
  booking_id uuid not null references bookings,
  sender_id uuid not null references users,
  recipient_id uuid not null references users,
  text text not null,
  read boolean not null default false,
  created_at timestamptz not null
);
create index on messages (booking_id, seq);
create index messages_unread on messages (booking_id, recipient_id) where not read;
create index on messages (sender_id);
create index on messages (recipient_id);
