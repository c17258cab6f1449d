create domain registration_number as text check (value ~ '^T[0-9]{13}$');

create table organizations (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  address text not null default '',
  phone text not null default '',
  invoice_reg_no registration_number,
  language text not null default 'ja' check (language in ('ja', 'en')),
  municipalities text[] not null default '{}',
  contract_active boolean not null default true
);
call count_revisions('organizations');
call log_changes('organizations', audience => 'hunters');
call open_to_system('organizations');
create policy own_organization on organizations to gm_hunter, gm_staff using (id = (select actor_org()));
grant select on organizations to gm_hunter, gm_staff;
grant update (name, address, phone, invoice_reg_no, language, municipalities) on organizations to gm_admin;
grant insert, update (contract_active) on organizations to gm_system;

create table users (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default actor_org() references organizations,
  role text not null check (role in ('hunter', 'staff', 'admin')),
  -- Hunters' records point here. That proves the person is a hunter of the same organization, and keeps them one.
  hunter_id uuid generated always as (case when role = 'hunter' then id end) stored,
  display_name text not null,
  kana text not null default '',
  login_id text not null,
  email text,
  phone text,
  address text not null default '',
  invoice_reg_no registration_number,
  registered_from date,
  registered_to date,
  active boolean not null default true,
  reading_key text collate "C" not null generated always as (search_key(coalesce(nullif(kana, ''), display_name))) stored,
  person_key text not null generated always as (search_key(display_name || '|' || kana || '|' || login_id || '|' || coalesce(phone, ''))) stored,
  constraint users_registration_dates check (registered_from <= registered_to),
  unique (org_id, id),
  unique (org_id, hunter_id)
);
create index on users (hunter_id);
call count_revisions('users');
call log_changes('users');
call open_to_staff('users');
call open_to_its_hunter('users');
grant insert on users to gm_admin, gm_system;
grant update (role, display_name, kana, login_id, email, phone, address, invoice_reg_no, registered_from, registered_to, active)
  on users to gm_admin;

-- Hunters read no row but their own, yet their records name the staff who handled them.
create function staff_name(staff_id uuid) returns text language sql stable security definer set search_path = public, pg_temp
return (select display_name from users where id = staff_id and org_id = actor_org() and (role <> 'hunter' or not actor_is_hunter()));

create function keep_an_admin() returns trigger language plpgsql security definer set search_path = public, pg_temp as $$
begin
  -- The lock makes two admins who demote each other take turns.
  perform from organizations where id = old.org_id for no key update;
  if not exists (select from users where org_id = old.org_id and role = 'admin' and active) then
    perform refuse('last_admin');
  end if;
  return null;
end $$;
create trigger keep_an_admin after update of role, active on users
for each row when (old.role = 'admin' and old.active) execute function keep_an_admin();

-- Login IDs and e-mail addresses share one namespace across the server, so whatever is typed finds one person at most.
create table sign_in_names (
  name text primary key,
  user_id uuid not null references users
);
create index on sign_in_names (user_id);
call open_to_system('sign_in_names');

create function sign_in_key(typed text) returns text language sql immutable parallel safe
return lower(btrim(normalize(typed, nfkc)));

create function claim_sign_in_names() returns trigger language plpgsql security definer set search_path = public, pg_temp as $$
begin
  delete from sign_in_names where user_id = new.id;
  insert into sign_in_names values (sign_in_key(new.login_id), new.id) on conflict do nothing;
  if not found then perform refuse('login_taken'); end if;
  if sign_in_key(new.email) <> sign_in_key(new.login_id) then
    insert into sign_in_names values (sign_in_key(new.email), new.id) on conflict do nothing;
    if not found then perform refuse('email_taken'); end if;
  end if;
  return null;
end $$;
create trigger claim_sign_in_names after insert or update of login_id, email on users
for each row execute function claim_sign_in_names();

-- Lets an import's preview say what adding each person would: that a name is taken, and not by whom.
create function taken_sign_in_names(wanted text[]) returns setof text language sql stable security definer set search_path = public, pg_temp
begin atomic
  select typed from unnest(wanted) typed join sign_in_names on name = sign_in_key(typed);
end;
revoke execute on function taken_sign_in_names from public;
grant execute on function taken_sign_in_names to gm_admin;
