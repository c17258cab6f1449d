-- Foreign keys bypass row security, so each one includes org_id: no row can point into another organization.

create domain species as text check (value in ('deer', 'boar', 'bear', 'other'));
create domain meat_use as text check (value in ('food', 'petFood'));

create table ranks (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default actor_org() references organizations,
  name text not null,
  criteria text not null default '',
  use meat_use not null default 'food',
  sort_order integer not null,
  active boolean not null default true,
  unique (org_id, id)
);
create unique index ranks_name on ranks (org_id, search_key(name)) where active;
call count_revisions('ranks');
call log_changes('ranks', audience => 'hunters');
call open_to_staff('ranks');
call open_to_all_hunters('ranks');
grant insert on ranks to gm_admin, gm_system;
grant update (name, criteria, use, sort_order, active) on ranks to gm_admin;

create table part_types (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default actor_org() references organizations,
  species species not null,
  name text not null,
  whole_carcass boolean not null default false,
  sort_order integer not null,
  active boolean not null default true,
  unique (org_id, id)
);
create unique index part_types_name on part_types (org_id, species, search_key(name)) where active;
call count_revisions('part_types');
call log_changes('part_types', audience => 'hunters');
call open_to_staff('part_types');
call open_to_all_hunters('part_types');
grant insert on part_types to gm_admin, gm_system;
grant update (name, sort_order, active) on part_types to gm_admin;

-- Nobody may update or delete a version or its prices.
create table price_versions (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default actor_org() references organizations,
  effective_from date not null,
  -- Of two versions with one date, the one saved later applies.
  saved_order bigint generated always as identity,
  created_by uuid not null default actor_id(),
  created_at timestamptz(3) not null default now(),
  unique (org_id, id),
  foreign key (org_id, created_by) references users (org_id, id)
);
create index on price_versions (org_id, effective_from, saved_order);
call log_changes('price_versions', audience => 'hunters');
call open_to_staff('price_versions');
call open_to_all_hunters('price_versions');
grant insert on price_versions to gm_admin;

create table unit_prices (
  org_id uuid not null default actor_org(),
  version_id uuid not null,
  rank_id uuid not null,
  part_type_id uuid not null,
  yen_per_kg integer not null check (yen_per_kg >= 0),
  primary key (version_id, rank_id, part_type_id),
  foreign key (org_id, version_id) references price_versions (org_id, id),
  foreign key (org_id, rank_id) references ranks (org_id, id),
  foreign key (org_id, part_type_id) references part_types (org_id, id)
);
call log_changes('unit_prices', 'version_id', 'hunters');
call open_to_staff('unit_prices');
call open_to_all_hunters('unit_prices');
grant insert on unit_prices to gm_admin;
create policy only_with_its_version on unit_prices as restrictive for insert to gm_admin
with check ((select created_at from price_versions where id = version_id) = now()::timestamptz(3));

create table tax_rates (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default actor_org() references organizations,
  use meat_use not null,
  effective_from date not null,
  percent integer not null check (percent between 0 and 100),
  constraint tax_rates_start unique (org_id, use, effective_from)
);
call log_changes('tax_rates', audience => 'hunters');
call open_to_staff('tax_rates');
call open_to_all_hunters('tax_rates');
grant insert on tax_rates to gm_admin, gm_system;
grant delete on tax_rates to gm_admin;

-- A change of rate that has been announced but may not have become law. Each processor decides for itself.
create table tax_proposal_answers (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default actor_org() references organizations,
  starts_on date not null,
  answer text not null check (answer in ('accepted', 'dismissed')),
  unique (org_id, starts_on)
);
call log_changes('tax_proposal_answers');
call open_to_admins('tax_proposal_answers');
grant insert, update (answer) on tax_proposal_answers to gm_admin;
