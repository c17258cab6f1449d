-- Refusals, holds and condemnations. One that no longer applies is closed, not deleted.
create table restrictions (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default actor_org(),
  hunter_id uuid not null,
  capture_id uuid not null,
  kind text not null check (kind in ('refusal', 'hold', 'condemnation')),
  reason text not null,
  test text check (test in ('swineFever', 'caesium', 'other')),
  -- Part of the animal. Null is all of it.
  grams integer check (grams is null or kind = 'condemnation' and grams > 0),
  -- A part condemned before butchering is already missing from the butchered weights.
  from_stock boolean not null default false,
  recall boolean not null default false,
  result text check (result in ('negative', 'positive')),
  closing_note text not null default '',
  placed_at timestamptz(3) not null default now(),
  placed_by uuid not null default actor_id(),
  closed_at timestamptz(3),
  closed_by uuid,
  foreign key (capture_id, org_id, hunter_id) references captures (id, org_id, hunter_id) on delete cascade,
  foreign key (org_id, placed_by) references users (org_id, id),
  foreign key (org_id, closed_by) references users (org_id, id)
);
create index on restrictions (capture_id);
call log_changes('restrictions');
call open_to_staff('restrictions');
call open_to_its_hunter('restrictions');
grant insert (hunter_id, capture_id, kind, reason, test, grams, from_stock, recall), update (result, closing_note, closed_at, closed_by)
  on restrictions to gm_staff;
create policy only_admins_withdraw_a_condemnation on restrictions as restrictive for update to gm_staff
using (true) with check (kind <> 'condemnation' or current_user = 'gm_admin');

create function derive_condition() returns trigger language plpgsql security definer set search_path = public, pg_temp as $$
declare
  animal captures;
  standing text;
  remaining integer;
begin
  select * into animal from captures where id = new.capture_id for no key update;
  if tg_op = 'INSERT' and new.kind = 'refusal' and animal.status <> 'registered' then perform refuse('already_received'); end if;

  select case
    when bool_or(kind = 'condemnation') then 'condemned' when bool_or(kind = 'refusal') then 'refused' when bool_or(kind = 'hold') then 'held'
  end into standing
  from restrictions where capture_id = animal.id and closed_at is null and grams is null;
  update captures set condition = standing, updated_at = now() where id = animal.id and condition is distinct from standing;

  if new.from_stock then
    update butcherings
    set condemned_grams = (select coalesce(sum(grams), 0) from restrictions where capture_id = animal.id and from_stock and closed_at is null)
    where capture_id = animal.id returning left_grams into remaining;
    if tg_op = 'INSERT' and remaining < 0 then
      perform refuse('not_enough_meat', jsonb_build_object('code', animal.code, 'leftKg', trim_scale(greatest(remaining + new.grams, 0) / 1000.0)));
    end if;
  end if;
  return null;
end $$;
create trigger set_condition after insert or update on restrictions for each row execute function derive_condition();

-- A butchering that is deleted and entered again must not bring condemned meat back into stock.
create function carry_condemned_grams() returns trigger language plpgsql as $$
begin
  new.condemned_grams := (select coalesce(sum(grams), 0) from restrictions where capture_id = new.capture_id and from_stock and closed_at is null);
  return new;
end $$;
create trigger carry_condemned_grams before insert on butcherings for each row execute function carry_condemned_grams();

create function keep_refused_out() returns trigger language plpgsql as $$
begin
  perform from captures where id = new.capture_id for no key update;
  if exists (select from restrictions where capture_id = new.capture_id and kind = 'refusal' and closed_at is null) then
    perform refuse('animal_refused');
  end if;
  return new;
end $$;
create trigger keep_refused_out before insert on receptions for each row execute function keep_refused_out();
