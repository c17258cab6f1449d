create table lots (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default actor_org() references organizations,
  number text not null,
  -- The address of the shopper's page: 122 random bits.
  public_code text not null unique default translate(encode(uuid_send(gen_random_uuid()), 'base64'), '+/=', '-_'),
  product_name text not null,
  product_key text not null generated always as (search_key(product_name)) stored,
  use meat_use not null default 'food',
  produced_on date not null,
  grams weight not null,
  process text,
  expires_on date,
  storage text check (storage in ('chilled', 'frozen', 'ambient')),
  metal_detected boolean not null default false,
  -- Kept by the shipments' trigger.
  shipped_grams integer not null default 0,
  made_by uuid not null default actor_id(),
  constraint lots_expiry check (expires_on >= produced_on),
  constraint lots_stock check (shipped_grams <= grams),
  unique (org_id, id),
  unique (org_id, number),
  foreign key (org_id, made_by) references users (org_id, id)
);
create index on lots (org_id, produced_on, number);
create index on lots (org_id, coalesce(expires_on, '2999-12-31'), number) where shipped_grams < grams;
call count_revisions('lots');
call log_changes('lots');
call open_to_staff('lots');
grant insert (number), insert (product_name, use, produced_on, grams, process, expires_on, storage, metal_detected),
  update (product_name, use, produced_on, grams, process, expires_on, storage, metal_detected)
  on lots to gm_staff;
grant delete on lots to gm_admin;

create table lot_sources (
  org_id uuid not null default actor_org(),
  lot_id uuid not null,
  capture_id uuid not null,
  grams integer not null check (grams > 0),
  primary key (lot_id, capture_id),
  foreign key (org_id, lot_id) references lots (org_id, id) on delete cascade,
  foreign key (capture_id, org_id) references butcherings (capture_id, org_id)
);
create index on lot_sources (capture_id);
call log_changes('lot_sources', 'lot_id');
call open_to_staff('lot_sources');
grant insert, update (grams), delete on lot_sources to gm_staff;

-- The one place that decides whether an animal may feed a lot, and that keeps its stock.
create function draw_from_animal() returns trigger language plpgsql security definer set search_path = public, pg_temp as $$
declare
  animal captures;
  more integer := coalesce(new.grams, 0) - coalesce(old.grams, 0);
  remaining integer;
begin
  -- Draws and holds take turns on this lock, and each then reads what the last one left.
  select * into animal from captures where id = coalesce(new.capture_id, old.capture_id) for no key update;
  update butcherings set used_grams = used_grams + more where capture_id = animal.id returning left_grams into remaining;
  if more > 0 and animal.condition is not null then
    perform refuse('animal_restricted', jsonb_build_object('code', animal.code));
  elsif more > 0 and remaining < 0 then
    perform refuse('not_enough_meat', jsonb_build_object('code', animal.code, 'leftKg', trim_scale(greatest(remaining + more, 0) / 1000.0)));
  end if;
  return null;
end $$;
create trigger draw_from_animal after insert or update or delete on lot_sources for each row execute function draw_from_animal();

-- Runs from whichever side changes: the lot, a source, the animal's rank or its butchering.
create function keep_lots_true() returns trigger language plpgsql as $$
declare
  changed uuid := to_jsonb(new) ->> tg_argv[0];
  breach record;
begin
  select c.code, l.use = 'food' and k.use = 'petFood' as pet_food into breach
  from lot_sources s
  join lots l on l.id = s.lot_id join captures c on c.id = s.capture_id join butcherings b on b.capture_id = s.capture_id
  join purchases p on p.capture_id = s.capture_id join ranks k on k.id = p.rank_id
  where (s.lot_id = changed or s.capture_id = changed)
    and (l.use = 'food' and k.use = 'petFood' or l.produced_on < japan_day(b.done_at));
  if found then
    perform refuse(case when breach.pet_food then 'pet_food_in_food_lot' else 'lot_before_butchering' end, jsonb_build_object('code', breach.code));
  end if;
  return null;
end $$;
create trigger keep_lots_true after insert on lot_sources for each row execute function keep_lots_true('capture_id');
create trigger keep_lots_true after update of use, produced_on on lots for each row execute function keep_lots_true('id');
create trigger keep_lots_true after update of rank_id on purchases for each row execute function keep_lots_true('capture_id');
create trigger keep_lots_true after update of done_at on butcherings for each row execute function keep_lots_true('capture_id');
