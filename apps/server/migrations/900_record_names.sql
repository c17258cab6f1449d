-- What people call a record, for the change log. A deleted one is named from the row that its deletion logged.
create function record_name(record uuid) returns text language plpgsql stable as $$
begin
  return coalesce(
    (select display_name from users where id = record),
    (select code from captures where id = record),
    (select name from ranks where id = record),
    (select name from part_types where id = record),
    (select effective_from::text from price_versions where id = record),
    (select number from lots where id = record),
    (select number from documents where id = record),
    (select coalesce(before ->> 'code', before ->> 'number') from change_log
     where record_id = record and action = 'delete' and table_name in ('captures', 'lots') limit 1)
  );
end $$;
