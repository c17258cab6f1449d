create table lots (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default actor_org() references organizations,
  number text not null,
  product_name text not null,
  produced_on date not null,
  grams integer not null check (grams > 0),
  made_by uuid not null default actor_id(),
  unique (org_id, id),
  unique (org_id, number),
  foreign key (org_id, made_by) references users (org_id, id)
);
call count_revisions('lots');
call log_changes('lots');
call open_to_staff('lots');
grant insert, update (product_name, produced_on, grams) on lots to gm_staff;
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
