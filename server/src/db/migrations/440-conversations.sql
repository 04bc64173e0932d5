alter table photos drop constraint photos_use_check,
  add check (use in ('job', 'message', 'profile', 'past_work', 'qualification'));

alter table messages
  add column photo_ids uuid[] not null default '{}',
  -- What it takes of its sender's allowance. Earlier messages count as usual ones, which spares rewriting them.
  add column bytes integer not null default 300;
create index messages_with_photos on messages using gin (photo_ids) where photo_ids <> '{}';
create index on messages (sender_id, bytes);

update notifications set job_id = bookings.job_id from bookings where kind = 'message' and bookings.id = booking_id;
