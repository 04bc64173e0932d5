alter table notifications
  -- No push or mail goes out from then on. Null once it has been superseded.
  add column alert_until timestamptz,
  -- What it tells of, by which a later notification can supersede it.
  add column topic text,
  -- The sessions whose phone has had its push, or may still get it.
  add column push_to uuid[] not null default '{}';
create index on notifications (topic) where topic is not null;

-- The queue's workers that are alive and busy with a slow task.
create table worker_heartbeats (
  worker_id text primary key,
  at timestamptz not null
);

-- The rest moves the alerts that are on their way from their own table into the queue.

update notifications n set
  push_to = array(select session_id from alerts where notification_id = n.id and session_id is not null),
  alert_until = least(n.created_at + interval '7 days', (
    select case
      when n.kind = 'new_request' or n.kind like '%reminder%' then b.slot_start
      when n.kind in ('on_my_way', 'running_late') then greatest(b.slot_end, n.created_at + interval '1 hour')
    end
    from bookings b where b.id = n.booking_id)),
  topic = n.booking_id || ':' || case
    when n.kind in ('new_request', 'status_change') then 'status'
    when n.kind like '%reminder%' then 'reminder'
    else n.kind
  end
where n.id in (select notification_id from alerts);

-- Superseded already: by a later status or, for a reminder, by another start.
update notifications n set alert_until = null
from bookings b
where n.id in (select notification_id from alerts) and b.id = n.booking_id
  and n.kind not in ('message', 'review', 'account', 'proposal')
  and (
    exists (select from notifications where booking_id = b.id and kind = 'status_change' and created_at > n.created_at)
    or n.once_key not like '%:' || floor(extract(epoch from b.slot_start) / 60));

select graphile_worker.force_unlock_workers(array(
  select locked_by from graphile_worker.jobs where task_identifier in ('send_alerts', 'read_receipts')));
select from graphile_worker.complete_jobs(array(
  select id from graphile_worker.jobs where task_identifier in ('send_alerts', 'read_receipts')));

select graphile_worker.add_job('mail_alert', json_build_object('notificationId', notification_id), max_attempts => 1000)
from alerts where session_id is null order by id;

select graphile_worker.add_job(
  case when ticket_id is null then 'push_alerts' else 'read_push_receipts' end,
  json_build_object('pushes', json_build_array(
    json_build_object('notificationId', notification_id, 'sessionId', session_id, 'ticketId', ticket_id))),
  max_attempts => 1000)
from alerts where session_id is not null order by id;

drop table alerts;
