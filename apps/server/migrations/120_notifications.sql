create table notifications (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default actor_org(),
  user_id uuid not null,
  kind text not null,
  capture_id uuid references captures on delete cascade,
  facts jsonb not null default '{}',
  read boolean not null default false,
  created_at timestamptz(3) not null default clock_timestamp(),
  foreign key (org_id, user_id) references users (org_id, id)
);
create index on notifications (user_id, created_at, id);
create index on notifications (capture_id);
call open_to_system('notifications');
create policy own_notifications on notifications to gm_hunter, gm_staff using (user_id = (select actor_id()));
create policy staff_send on notifications for insert to gm_staff with check (org_id = (select actor_org()));
grant select, update (read) on notifications to gm_hunter, gm_staff;
grant insert on notifications to gm_staff;

create function announce_notification() returns trigger language plpgsql as $$
begin
  perform pg_notify('live', json_build_object(
    'orgId', new.org_id, 'audience', new.user_id, 'private', true, 'table', tg_table_name, 'id', new.id, 'captureId', new.capture_id
  )::text);
  return null;
end $$;
create trigger announce_notification after insert or update on notifications for each row execute function announce_notification();
