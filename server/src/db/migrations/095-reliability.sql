-- Truly immutable: the history's instants carry their offset, so no setting changes how they are read.
create function minutes_to_first_change(history jsonb) returns real language sql immutable parallel safe
return date_part('epoch', (history -> 1 ->> 'at')::timestamptz - (history -> 0 ->> 'at')::timestamptz) / 60;

-- A request left to expire counts for as long as it waited, so that ignoring requests does not flatter the figure.
alter table bookings add column minutes_to_answer real generated always as (
  case when status_history -> 1 ->> 'status' in ('confirmed', 'declined', 'expired')
    then greatest(minutes_to_first_change(status_history), 0) end
) stored;

-- Null for a job that was never confirmed, that fell through on the customer's side, or whose no-show is disputed.
alter table bookings add column kept boolean generated always as (
  case when status_history -> 1 ->> 'status' = 'confirmed' and cancel_side is distinct from 'customer'
    and (no_show_side is null or no_show_deadline is not null)
    then status <> 'cancelled' end
) stored;

-- A profile's figures are read from these two alone.
create index bookings_answered on bookings (tradesperson_id, seq) include (minutes_to_answer)
  where minutes_to_answer is not null;
create index bookings_promised on bookings (tradesperson_id, slot_end) include (kept) where kept is not null;
