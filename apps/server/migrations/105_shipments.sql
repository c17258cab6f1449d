create table shipments (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default actor_org(),
  lot_id uuid not null,
  buyer_name text not null,
  buyer_contact text not null default '',
  buyer_key text not null generated always as (search_key(buyer_name)) stored,
  shipped_on date not null,
  grams integer not null check (grams > 0),
  shipped_by uuid not null default actor_id(),
  foreign key (org_id, lot_id) references lots (org_id, id),
  foreign key (org_id, shipped_by) references users (org_id, id)
);
create index on shipments (lot_id);
create index on shipments (org_id, shipped_on);
call count_revisions('shipments');
call log_changes('shipments', 'lot_id');
call open_to_staff('shipments');
grant insert (lot_id, buyer_name, buyer_contact, shipped_on, grams), update (buyer_name, buyer_contact, shipped_on, grams)
  on shipments to gm_staff;
grant delete on shipments to gm_admin;

-- The one place that decides whether a lot may ship, and that keeps its stock.
create function ship_from_lot() returns trigger language plpgsql security definer set search_path = public, pg_temp as $$
declare
  lot lots;
  more integer := coalesce(new.grams, 0) - coalesce(old.grams, 0);
begin
  select * into lot from lots where id = coalesce(new.lot_id, old.lot_id) for no key update;
  -- Waits for a hold that is being placed at this moment.
  perform from captures where id in (select capture_id from lot_sources where lot_id = lot.id) order by id for share;
  if more > 0 and exists (select from lot_sources s join captures c on c.id = s.capture_id where s.lot_id = lot.id and c.condition is not null) then
    perform refuse('lot_stopped');
  elsif lot.shipped_grams + more > lot.grams then
    perform refuse('not_enough_stock', jsonb_build_object('leftKg', trim_scale((lot.grams - lot.shipped_grams + coalesce(old.grams, 0)) / 1000.0)));
  elsif new.shipped_on < lot.produced_on then
    perform refuse('shipped_before_made');
  end if;
  update lots set shipped_grams = shipped_grams + more where id = lot.id;
  return null;
end $$;
create trigger ship_from_lot after insert or update or delete on shipments for each row execute function ship_from_lot();

create function keep_lot_before_shipments() returns trigger language plpgsql as $$
begin
  if exists (select from shipments where lot_id = new.id and shipped_on < new.produced_on) then perform refuse('shipped_before_made'); end if;
  return null;
end $$;
create trigger keep_lot_before_shipments after update of produced_on on lots for each row execute function keep_lot_before_shipments();
