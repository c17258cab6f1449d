-- Secrets and the state of signing in. None of it is logged.

-- Kept here so that every server on this database signs and checks alike.
create table server_secret (
  only_row boolean primary key default true check (only_row),
  secret bytea not null
);
call open_to_system('server_secret');
grant insert on server_secret to gm_system;

create table passwords (
  user_id uuid primary key references users,
  hash text not null
);
call open_to_system('passwords');
grant insert, update on passwords to gm_system;

create function has_password(person uuid) returns boolean language sql stable security definer set search_path = public, pg_temp
return exists (select from passwords p join users u on u.id = p.user_id where u.id = person and u.org_id = actor_org());

create table invites (
  id uuid primary key,
  org_id uuid not null default actor_org(),
  user_id uuid not null,
  code_hash bytea not null unique,
  expires_at timestamptz(3) not null,
  foreign key (org_id, user_id) references users (org_id, id)
);
create index on invites (user_id);
call open_to_admins('invites');
grant insert, delete on invites to gm_admin, gm_system;

-- One signed-in device: the family of refresh tokens that grew from one sign-in.
create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  generation integer not null default 1,
  refreshed_at timestamptz(3) not null default now(),
  ended boolean not null default false
);
create index on sessions (user_id);
call open_to_system('sessions');
grant insert, update, delete on sessions to gm_system;

create table refresh_tokens (
  hash bytea primary key,
  session_id uuid not null references sessions on delete cascade,
  generation integer not null
);
create index on refresh_tokens (session_id);
call open_to_system('refresh_tokens');
grant insert on refresh_tokens to gm_system;

-- Why a session may not act, or null if it may.
create function access_problem(session sessions, person users, organization organizations) returns text language sql stable
return case
  when not organization.contract_active then 'contract_inactive'
  when not person.active then 'account_disabled'
  when session.ended then 'not_signed_in'
end;

-- Opens every request's transaction, so a lost account or contract counts from the very next request.
create function enter(session_id uuid, claimed_role text) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  caller record;
  settings text;
begin
  select u.id, u.org_id, u.role, access_problem(s, u, o) as problem into caller
  from sessions s join users u on u.id = s.user_id join organizations o on o.id = u.org_id
  where s.id = session_id;
  if not found or caller.problem is not null or caller.role <> claimed_role then
    perform refuse(coalesce(caller.problem, 'not_signed_in'));
  end if;
  -- An assignment, because PERFORM would start a whole query.
  settings := set_config('app.user_id', caller.id::text, true) || set_config('app.org_id', caller.org_id::text, true);
end $$;

create function announce_session_end() returns trigger language plpgsql as $$
begin
  perform pg_notify('live', json_build_object('endedSessionId', new.id)::text);
  return null;
end $$;
create trigger announce_session_end after update of ended on sessions
for each row when (new.ended and not old.ended) execute function announce_session_end();

create function end_sessions() returns trigger language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update sessions set ended = true where user_id in (select id from users where new.id in (id, org_id)) and not ended;
  return null;
end $$;
create trigger end_sessions after update of active, role on users
for each row when (not new.active or new.role <> old.role) execute function end_sessions();
create trigger end_sessions after update of contract_active on organizations
for each row when (not new.contract_active) execute function end_sessions();

-- Lets an admin shut a person out, as after a lost phone, without any access to the secrets themselves.
create function revoke_access(person uuid) returns void language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if not exists (select from users where id = person and org_id = actor_org()) then perform refuse('not_found'); end if;
  delete from passwords where user_id = person;
  delete from invites where user_id = person;
  update sessions set ended = true where user_id = person and not ended;
end $$;
revoke execute on function revoke_access from public;
grant execute on function revoke_access to gm_admin;

create table attempts (
  subject bytea primary key,
  count integer not null,
  resets_at timestamptz(3) not null
);
call open_to_system('attempts');
grant insert, update, delete on attempts to gm_system;

create table idempotency_keys (
  user_id uuid not null default actor_id(),
  route text not null,
  key text not null,
  fingerprint bytea not null,
  -- JSON, kept as text: in an archive, JSON's null could not be told from SQL's.
  result text not null,
  created_at timestamptz(3) not null default now(),
  primary key (user_id, route, key)
);
call open_to_system('idempotency_keys');
create policy own_keys on idempotency_keys to gm_hunter, gm_staff using (user_id = (select actor_id()));
grant select, insert on idempotency_keys to gm_hunter, gm_staff;
grant delete on idempotency_keys to gm_system;
