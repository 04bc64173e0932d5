create table notifications (
  id uuid primary key,
  seq bigint generated always as identity,
  user_id uuid not null references users,
  -- No foreign key, here or from alerts: its check reads an index page that other SERIALIZABLE bookings write,
  -- so they would abort each other.
  booking_id uuid,
  kind text not null,
  title text not null,
  body text not null,
  -- The body without names or users' text: for alert mail, and for after the other party's deletion.
  plain_body text not null,
  -- For what may be written only once, such as a reminder.
  once_key text,
  read boolean not null default false,
  -- A device is known to have had it, so no mail is needed.
  alerted boolean not null default false,
  created_at timestamptz not null
);
create index on notifications (user_id, seq);
create index notifications_unread on notifications (user_id, seq) where not read;
create index on notifications (booking_id);
create unique index on notifications (once_key) where once_key is not null;

-- The open event stream of each signed-in device. Unlogged, since no stream outlives the database.
create unlogged table channels (
  session_id uuid primary key references sessions on delete cascade,
  id uuid not null
);

create table push_tokens (
  session_id uuid primary key references sessions on delete cascade,
  token text not null unique
);

-- A push or a mail that is still on its way.
create table alerts (
  id bigint primary key generated always as identity,
  notification_id uuid not null,
  -- The phone to push to, or null for mail. No foreign key: a sign-out must never fail somebody's booking.
  session_id uuid,
  -- Set once Expo has taken the push, until its receipt is read.
  ticket_id text,
  -- When the minute job next queues it, and how often it has.
  due_at timestamptz not null,
  rounds integer not null default 0,
  claimed_until timestamptz
);
create index on alerts (notification_id);
create index on alerts (due_at);

-- However a session ends, every server hears of it and closes its stream.
create function announce_session_end() returns trigger language plpgsql as $$
begin
  perform pg_notify('live', json_build_object('userId', old.user_id, 'endedSessionId', old.id)::text);
  return null;
end $$;
create trigger announce_session_end after delete on sessions for each row execute function announce_session_end();
