-- Only the visit that closes a job is in the logbook, so a change to thirty of its days rewrites its entry once.
create function closes_job(active boolean, series jsonb) returns boolean language sql immutable
  return not active and (series is null or (series -> 'closesJob')::boolean);

create or replace trigger log_changed after update of status, slot_start, series on bookings
  for each row when (closes_job(old.active, old.series) or closes_job(new.active, new.series))
  execute function log_change();
