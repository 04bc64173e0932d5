-- A report without a reporter is the server's own.
alter table reports
  drop constraint reports_kind_check,
  alter reporter_id drop not null,
  -- Operators can open these photos for as long as the report is open.
  add column photo_ids uuid[] not null default '{}';

-- A repeated report joins the first, which takes all the notes.
with repeats as (
  select min(seq) as first_seq, array_agg(seq) as seqs, string_agg(distinct note, chr(10)) as notes
  from reports group by reporter_id, kind, target_id, excerpt having count(*) > 1
), joined as (
  update reports set note = notes from repeats where seq = first_seq
)
delete from reports using repeats where seq = any(seqs) and seq <> first_seq;
create unique index one_report_each on reports (kind, target_id, reporter_id, md5(excerpt));
create unique index one_report_by_server on reports (kind, target_id) where reporter_id is null;

-- Long runs of reviews from before are reported now.
insert into reports (kind, reason, subject_id, target_id, other_party_id, excerpt, created_at)
select distinct on (customer_id) 'review_pattern', 'fraud', customer_id, customer_id, tradesperson_id,
  format('%s × %s/5', count(*), trim_scale(round(avg(stars), 1))), max(created_at)
from reviews where not hidden group by customer_id, tradesperson_id having count(*) >= 10
order by customer_id, count(*) desc;

-- Set on a report's outcome, so that one person's reports of one thing count once.
alter table operator_actions add column reporter_id uuid references users;

alter table reviews add column reply_removed boolean not null default false;
update reviews set reply_removed = true
where reply is null and id in (select target_id from operator_actions where action = 'reply_removed');

-- Declared after a rejection, so it stays off the profile until it is checked.
alter table qualifications add column withheld boolean not null default false;
