-- The day of the last visit that an invoice bills. A deposit has none.
alter table invoices add column worked_on date;
