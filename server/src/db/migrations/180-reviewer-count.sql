-- How many customers the reviews on show come from.
alter table profiles add column reviewer_count integer not null default 0;
update profiles set reviewer_count = (
  select count(distinct customer_id) from reviews where tradesperson_id = user_id and not hidden)
where rating_count > 0;
