-- A time and a price can be open side by side. A proposal that holds both takes both places.
drop index one_open_proposal;
create unique index one_open_time on proposals (booking_id) where status = 'open' and slot_start is not null;
create unique index one_open_price on proposals (booking_id) where status = 'open' and price is not null;

alter table proposals
  drop constraint proposals_status_check,
  add check (status in ('open', 'accepted', 'declined', 'withdrawn', 'replaced')),
  -- Its time was taken, and both parties were told. It stays off offer even if the time comes free again.
  add column slot_gone boolean not null default false;

update proposals set slot_gone = true
from bookings moving
where moving.id = booking_id and moving.active and proposals.status = 'open' and exists (
  select from bookings other
  where other.tradesperson_id = moving.tradesperson_id and other.active and other.id <> moving.id
    and other.slot_end > proposals.slot_start
    and other.slot_start < proposals.slot_start + (moving.slot_end - moving.slot_start));

-- Alerts about a time no longer supersede those about a price.
update notifications set topic = booking_id || case
  when booking_id in (select booking_id from proposals where status = 'open' and slot_start is null)
  then ':proposed_price' else ':proposed_time' end
where topic like '%:proposal';
