-- Who wrote the reason, and so answers for it if it is reported.
alter table enquiries add column reason_by text;
create index enquiries_unanswered on enquiries (status, lapses_at, job_id) where status in ('open', 'lapsed');

-- What it takes of its job's allowance and of its author's.
alter table quotes add column bytes integer not null default 1000;
create index on quotes (tradesperson_id) include (job_id, bytes);
