-- Whether the position is the door itself. Earlier ones may be only a town's centre.
alter table saved_addresses add column exact_position boolean not null default false;
alter table bookings add column exact_position boolean not null default false;
