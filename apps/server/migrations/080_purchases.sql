-- Each stage's foreign key points at the stage before it, so none can be skipped or pulled from under the next.
create table purchases (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default actor_org(),
  hunter_id uuid not null,
  capture_id uuid not null unique,
  rank_id uuid not null,
  price_version_id uuid not null,
  -- [{label, yen}]: bonuses are positive, deductions negative.
  adjustments jsonb not null default '[]',
  purchased_grams integer not null check (purchased_grams > 0),
  subtotal_yen integer not null check (subtotal_yen >= 0),
  tax_percent integer not null,
  tax_yen integer not null check (tax_yen >= 0),
  total_yen integer not null check (total_yen = subtotal_yen + tax_yen),
  graded_at timestamptz(3) not null,
  graded_by uuid not null default actor_id(),
  unique (capture_id, org_id, hunter_id),
  foreign key (capture_id, org_id, hunter_id) references receptions (capture_id, org_id, hunter_id),
  foreign key (org_id, rank_id) references ranks (org_id, id),
  foreign key (org_id, price_version_id) references price_versions (org_id, id),
  foreign key (org_id, graded_by) references users (org_id, id)
);
create index on purchases (org_id, rank_id);
call count_revisions('purchases');
call log_changes('purchases');
call open_to_staff('purchases');
call open_to_its_hunter('purchases');
grant insert (hunter_id, capture_id),
  insert (rank_id, price_version_id, adjustments, purchased_grams, subtotal_yen, tax_percent, tax_yen, total_yen, graded_at),
  update (rank_id, price_version_id, adjustments, purchased_grams, subtotal_yen, tax_percent, tax_yen, total_yen, graded_at)
  on purchases to gm_staff;
grant delete on purchases to gm_admin;

create table part_weights (
  org_id uuid not null default actor_org(),
  hunter_id uuid not null,
  capture_id uuid not null,
  purchase_id uuid not null references purchases on delete cascade,
  part_type_id uuid not null,
  grams weight not null,
  yen_per_kg integer not null,
  line_yen integer not null,
  primary key (purchase_id, part_type_id),
  foreign key (capture_id, org_id, hunter_id) references captures (id, org_id, hunter_id),
  foreign key (org_id, part_type_id) references part_types (org_id, id)
);
create index on part_weights (capture_id);
call log_changes('part_weights', 'purchase_id');
call open_to_staff('part_weights');
call open_to_its_hunter('part_weights');
-- Dropping a line is part of a correction, not the deletion of a stage.
grant insert, update (grams, yen_per_kg, line_yen), delete on part_weights to gm_staff;
create policy line_of_its_purchase on part_weights as restrictive for insert to gm_staff
with check (capture_id = (select p.capture_id from purchases p where p.id = purchase_id));

create function fix_use_of_used_rank() returns trigger language plpgsql as $$
begin
  if exists (select from purchases where org_id = old.org_id and rank_id = old.id) then perform refuse('rank_use_fixed'); end if;
  return null;
end $$;
create trigger fix_use_of_used_rank after update of use on ranks
for each row when (new.use <> old.use) execute function fix_use_of_used_rank();

create function fix_species_of_graded_capture() returns trigger language plpgsql as $$
begin
  if exists (select from purchases where capture_id = old.id) then perform refuse('species_fixed'); end if;
  return null;
end $$;
create trigger fix_species_of_graded_capture after update of species on captures
for each row when (new.species <> old.species) execute function fix_species_of_graded_capture();

create function keep_used_tax_rate() returns trigger language plpgsql as $$
begin
  if exists (
    select from receptions r,
      lateral (select p.tax_percent, k.use from purchases p join ranks k on k.id = p.rank_id where p.capture_id = r.capture_id offset 0) p
    where r.org_id = old.org_id and r.received_on >= old.effective_from and p.use = old.use and p.tax_percent = old.percent
      and not exists (
        select from tax_rates later
        where later.org_id = old.org_id and later.use = old.use and later.effective_from > old.effective_from
          and later.effective_from <= r.received_on
      )
  ) then
    perform refuse('tax_rate_in_use');
  end if;
  return null;
end $$;
create trigger keep_used_tax_rate after delete on tax_rates for each row execute function keep_used_tax_rate();
