-- Whether the tradesperson saw the job's street when they sent it. Its PDF shows none otherwise.
alter table quotes add column street_shared boolean not null default false;
update quotes set street_shared = true where customer_id is null;
