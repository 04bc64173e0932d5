create table notifications (
  id uuid primary key,
  seq bigint generated always as identity,
  user_id uuid not null references users,
  booking_id uuid references bookings,
  kind text not null,
  title text not null,
  body text not null,
  -- The body without names or users' text: for alert mail, and for after the other party's deletion.
  plain_body text not null,
  read boolean not null default false,
  created_at timestamptz not null
);
create index on notifications (user_id, seq);
create index on notifications (booking_id);

-- However a session ends, every server hears of it and closes its stream.
create function announce_session_end() returns trigger language plpgsql as $$
begin
  perform pg_notify('live', json_build_object('userId', old.user_id, 'endedSessionId', old.id)::text);
  return null;
end $$;
create trigger announce_session_end after delete on sessions for each row execute function announce_session_end();
