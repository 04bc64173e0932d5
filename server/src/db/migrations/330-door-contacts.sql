-- Who opens the door, when that is not the customer.
alter table saved_addresses add column contact_name text, add column contact_phone text;
alter table jobs add column contact_name text, add column contact_phone text;
