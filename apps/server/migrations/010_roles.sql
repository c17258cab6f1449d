-- A connection idles as gm_server, which may touch no table, and takes one of the other roles for each transaction.
-- gm_system sees every organization: it is for sign-in, operator commands, background jobs and public pages.
do $$
declare
  role_name text;
begin
  foreach role_name in array array['gm_hunter', 'gm_staff', 'gm_admin', 'gm_system', 'gm_server'] loop
    -- Roles belong to the cluster, so another database may have made them already.
    if to_regrole(role_name) is null then
      execute format('create role %I nologin %s', role_name, case role_name when 'gm_server' then 'noinherit' else '' end);
    end if;
  end loop;
  if not pg_has_role('gm_server', 'gm_system', 'member') then
    grant gm_staff to gm_admin;
    grant gm_hunter, gm_staff, gm_admin, gm_system to gm_server;
  end if;
  if not exists (
    select from pg_auth_members
    where roleid = 'gm_server'::regrole and member = (select oid from pg_roles where rolname = current_user) and not admin_option
  ) then
    grant gm_server to current_user;
  end if;
  -- For the same reason, a login of another installation on this cluster must not get in here.
  execute format('revoke all on database %I from public', current_database());
end $$;

create function actor_id() returns uuid language sql stable parallel safe
return nullif(current_setting('app.user_id', true), '')::uuid;

create function actor_org() returns uuid language sql stable parallel safe
return nullif(current_setting('app.org_id', true), '')::uuid;

-- Unlike current_user, the setting still names the caller inside a definer function.
create function actor_is_hunter() returns boolean language sql stable parallel safe
return current_setting('role') = 'gm_hunter';

-- The server turns this SQLSTATE into the contract's refusal of that code.
create function refuse(code text, details jsonb default null) returns void language plpgsql as $$
begin
  raise exception using errcode = 'GM000', message = code, detail = coalesce(details, 'null')::text;
end $$;

create function japan_day(at timestamptz) returns date language sql immutable parallel safe
return ((at at time zone 'UTC') + interval '9 hours')::date;

-- What search compares: text without width, case, spaces or the difference between the two kana.
-- Not in SQL, whose functions a generated column parses and plans again for every statement.
create function search_key(value text) returns text language plpgsql immutable parallel safe as $$
begin
  return translate(
    lower(regexp_replace(normalize(value, nfkc), '\s', '', 'g')),
    'ァアィイゥウェエォオカガキギクグケゲコゴサザシジスズセゼソゾタダチヂッツヅテデトドナニヌネノハバパヒビピフブプヘベペホボポマミムメモャヤュユョヨラリルレロヮワヰヱヲンヴヵヶ',
    'ぁあぃいぅうぇえぉおかがきぎくぐけげこごさざしじすずせぜそぞただちぢっつづてでとどなにぬねのはばぱひびぴふぶぷへべぺほぼぽまみむめもゃやゅゆょよらりるれろゎわゐゑをんゔゕゖ'
  );
end $$;

-- Policies say which rows a role reaches. What it may do to them is left to each table's grants.

create procedure open_to_system(target regclass) language plpgsql as $$
begin
  execute format('alter table %s enable row level security', target);
  execute format('create policy system_rows on %s to gm_system using (true)', target);
  execute format('grant select on %s to gm_system', target);
end $$;

create procedure open_to_staff(target regclass) language plpgsql as $$
begin
  call open_to_system(target);
  execute format('create policy staff_rows on %s to gm_staff using (org_id = (select actor_org()))', target);
  execute format('grant select on %s to gm_staff', target);
end $$;

create procedure open_to_admins(target regclass) language plpgsql as $$
begin
  call open_to_system(target);
  execute format('create policy admin_rows on %s to gm_admin using (org_id = (select actor_org()))', target);
  execute format('grant select on %s to gm_admin', target);
end $$;

create procedure open_to_its_hunter(target regclass) language plpgsql as $$
begin
  execute format('create policy hunter_rows on %s to gm_hunter using (hunter_id = (select actor_id()))', target);
  execute format('grant select on %s to gm_hunter', target);
end $$;

create procedure open_to_all_hunters(target regclass) language plpgsql as $$
begin
  execute format('create policy hunter_rows on %s to gm_hunter using (org_id = (select actor_org()))', target);
  execute format('grant select on %s to gm_hunter', target);
end $$;

create function next_revision() returns trigger language plpgsql as $$
begin
  new.revision := old.revision + 1;
  new.updated_at := now();
  return new;
end $$;

-- Counts people's corrections. What a trigger derives, such as a status, is no conflict with anybody's edit.
create procedure count_revisions(target regclass) language plpgsql as $$
begin
  execute format(
    'alter table %s add revision integer not null default 1,
       add created_at timestamptz(3) not null default now(), add updated_at timestamptz(3) not null default now()',
    target
  );
  execute format(
    'create trigger next_revision before update on %s for each row when (pg_trigger_depth() = 0) execute function next_revision()',
    target
  );
end $$;
