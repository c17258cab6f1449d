-- What totals and balances add up, in one row a delivery. Joining ten years of stages for each total takes too long.
create view figures_of_stages as
select r.capture_id, r.org_id, r.hunter_id, r.received_at, r.received_on, r.tag_number, c.species, r.carcass_grams::integer,
  p.rank_id, p.purchased_grams, p.tax_percent, p.subtotal_yen, p.total_yen, b.meat_grams,
  coalesce(i.rounding_yen, 0) as rounding_yen, i.last_day as rounding_day, i.tax_percent as rounding_percent
from receptions r
join captures c on c.id = r.capture_id
left join purchases p on p.capture_id = r.capture_id
left join butcherings b on b.capture_id = r.capture_id
left join document_items i on i.capture_id = r.capture_id and i.live and i.type = 'invoice' and i.rounding_yen <> 0;
-- A view reads past row security, so it is for the system alone.
grant select on figures_of_stages to gm_system;

-- No role may write here: the trigger below copies the view's row, in the transaction that changes it.
create table delivery_figures as table figures_of_stages;
alter table delivery_figures add primary key (capture_id),
  add foreign key (capture_id) references receptions (capture_id) on delete cascade;
-- Sums are read from the indexes alone, since one processor's rows lie scattered among all.
create index on delivery_figures (org_id, received_on)
  include (capture_id, hunter_id, species, carcass_grams, rank_id, purchased_grams, total_yen, meat_grams, rounding_yen);
create index on delivery_figures (org_id, rounding_day) include (hunter_id, species, rank_id, rounding_yen) where rounding_yen <> 0;
create index on delivery_figures (hunter_id, received_at, tag_number, org_id)
  include (capture_id, received_on, carcass_grams, purchased_grams, total_yen, meat_grams, rounding_yen, rounding_day);
call open_to_staff('delivery_figures');
call open_to_its_hunter('delivery_figures');

create function copy_figures() returns trigger language plpgsql security definer set search_path = public, pg_temp as $$
declare
  animal uuid := coalesce(to_jsonb(new), to_jsonb(old)) ->> tg_argv[0];
begin
  -- Locking first makes two changes to one animal see each other's work.
  perform from captures where id = animal for no key update;
  delete from delivery_figures where capture_id = animal;
  insert into delivery_figures select * from figures_of_stages where capture_id = animal;
  return null;
end $$;
create trigger copy_figures after update of species on captures for each row execute function copy_figures('id');
create trigger copy_figures after insert or update on receptions for each row execute function copy_figures('capture_id');
create trigger copy_figures after insert or update or delete on purchases for each row execute function copy_figures('capture_id');
create trigger copy_figures after insert or update of meat_grams or delete on butcherings for each row execute function copy_figures('capture_id');
create trigger copy_figures after insert or update on document_items for each row
when (new.rounding_yen <> 0) execute function copy_figures('capture_id');
