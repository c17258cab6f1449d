-- No role may write here: the one way in is the trigger below. Tables that hold secrets do not get that trigger.
create table change_log (
  id bigint generated always as identity primary key,
  org_id uuid not null,
  table_name text not null,
  record_id uuid not null,
  capture_id uuid,
  user_id uuid,
  action text not null,
  before jsonb,
  after jsonb,
  at timestamptz(3) not null default now()
);
create index on change_log (org_id, at, id);
create index on change_log (org_id, user_id, at, id);
create index on change_log (record_id);
create index on change_log (capture_id) where capture_id is not null;
call open_to_admins('change_log');

-- Logs a change and announces it to the sockets. The announcement carries ids only, and is sent on commit.
create function record_change() returns trigger language plpgsql security definer set search_path = public, pg_temp as $$
declare
  -- A document's content is large and never changes.
  old_row jsonb := to_jsonb(old) - 'content';
  new_row jsonb := to_jsonb(new) - 'content';
  latest jsonb := coalesce(new_row, old_row);
  record_id uuid := latest ->> tg_argv[0];
  org uuid := coalesce(latest ->> 'org_id', latest ->> 'id');
  sent boolean;
begin
  if tg_op = 'UPDATE' and old_row - '{revision,updated_at}'::text[] = new_row - '{revision,updated_at}'::text[] then
    return null;
  end if;
  insert into change_log (org_id, table_name, record_id, capture_id, user_id, action, before, after)
  values (org, tg_table_name, record_id, (latest ->> 'capture_id')::uuid, actor_id(), lower(tg_op), old_row, new_row);
  -- An assignment, because PERFORM would start a whole query.
  sent := pg_notify('live', json_build_object(
    'orgId', org,
    'audience', coalesce(latest ->> 'hunter_id', tg_argv[1]),
    'table', tg_table_name,
    'id', record_id,
    'captureId', latest ->> 'capture_id'
  )::text) is null;
  return null;
end $$;

-- A line of a larger record is logged under its parent's id. Staff hear of every change, and a row's own hunter
-- of that row; an audience of 'hunters' tells all of the organization's hunters.
create procedure log_changes(target regclass, record_column text default 'id', audience text default 'staff')
language plpgsql as $$
begin
  execute format(
    'create trigger record_change after insert or update or delete on %s for each row execute function record_change(%L, %L)',
    target, record_column, audience
  );
end $$;
