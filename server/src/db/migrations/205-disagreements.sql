-- A no-show report now cancels its booking at once, and its deadline follows from its event.
-- Reports that were still pending become such cancellations, dated when they were made.
insert into job_events (job_id, booking_id, actor_id, at, kind, status)
select job_id, id, case no_show_side when 'customer' then tradesperson_id else customer_id end,
  no_show_deadline - interval '48 hours', 'no_show', 'cancelled'
from bookings where active and no_show_deadline is not null;

update bookings set status = 'cancelled', cancel_cause = 'no_show', cancel_side = no_show_side, due_at = null
where active and no_show_deadline is not null;

-- The parties disagree on what happened.
alter table bookings add column disputed boolean not null default false;
update bookings set disputed = true where no_show_side is not null and no_show_deadline is null;
alter table bookings drop column no_show_deadline;

-- A booking that is still open a day after its end asks both parties what happened.
update bookings set due_at = slot_end + interval '24 hours' where active and due_at is null;
