-- Numbers for tags, lots and documents. Unlike a sequence, a row rolls back with its transaction and so leaves no gap.
create table counters (
  org_id uuid not null references organizations,
  series text not null,
  last integer not null,
  primary key (org_id, series)
);
call open_to_system('counters');

create function next_number(wanted text) returns integer language sql security definer set search_path = public, pg_temp
begin atomic
  insert into counters values (actor_org(), wanted, 1)
  on conflict (org_id, series) do update set last = counters.last + 1
  returning last;
end;
revoke execute on function next_number from public;
grant execute on function next_number to gm_staff;

-- Such as L-2027-0042. It grows past four digits rather than being cut.
create function next_yearly_number(prefix text, dated date) returns text language plpgsql as $$
declare
  series text := prefix || '-' || to_char(dated, 'YYYY');
  number text := next_number(series);
begin
  return series || '-' || lpad(number, greatest(length(number), 4), '0');
end $$;
