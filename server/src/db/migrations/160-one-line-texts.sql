-- Tidies the one-line texts already stored as new ones are: see `toOneLine`.
create function pg_temp.one_line(stored text, if_invisible text default '…') returns text
language sql immutable as $$
  select case
    when stored ~ '^[ -~]*$' then stored
    when stored ~ '^[\u0001- \u007f-\u00a0\u00ad\u0300-\u036f\u061c\u115f\u1160\u1680\u17b4\u17b5\u180b-\u180f\u2000-\u200f\u2028-\u202f\u205f-\u206f\u2800\u3000\u3164\ufe00-\ufe0f\ufeff\uffa0\U000e0000-\U000e01ef]+$'
      then if_invisible
    else btrim(regexp_replace(
      regexp_replace(stored, '[\u0001-\u001f\u007f-\u009f\u2028\u2029]+', ' ', 'g'),
      '[\u00ad\u061c\u115f\u1160\u200b\u200e\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\ufeff\uffa0]', '', 'g'))
  end
$$;

update users set display_name = pg_temp.one_line(display_name, case
  when language <> 'fr' then initcap(role) when role = 'customer' then 'Client' else 'Artisan' end)
where display_name <> pg_temp.one_line(display_name);

update profiles set skills = array_remove(array(select pg_temp.one_line(skill, null) from unnest(skills) skill), null)
where exists (select from unnest(skills) skill where skill <> pg_temp.one_line(skill));

create procedure pg_temp.tidy(table_name text, variadic column_names text[]) language plpgsql as $$
begin
  execute (
    select format('update %I set %s where %s', table_name,
      string_agg(format('%1$I = pg_temp.one_line(%1$I)', name), ', '),
      string_agg(format('%1$I <> pg_temp.one_line(%1$I)', name), ' or '))
    from unnest(column_names) name);
end $$;

call pg_temp.tidy('services', 'name');
call pg_temp.tidy('qualifications', 'title', 'issuer', 'number');
call pg_temp.tidy('bookings', 'service_name', 'address_line', 'flat', 'cancel_reason');
-- These quote names.
call pg_temp.tidy('notifications', 'body');

drop routine pg_temp.tidy, pg_temp.one_line;
