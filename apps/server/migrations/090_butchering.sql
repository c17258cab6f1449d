create table butcherings (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default actor_org(),
  hunter_id uuid not null,
  capture_id uuid not null unique,
  meat_grams integer not null check (meat_grams > 0),
  loss_grams integer not null check (loss_grams between 0 and 500000),
  -- Kept by triggers: what lots have drawn, and what was condemned out of the stock.
  used_grams integer not null default 0,
  condemned_grams integer not null default 0,
  -- Below 0 when a correction left less than had been used.
  left_grams integer not null generated always as (meat_grams - used_grams - condemned_grams) stored,
  done_at timestamptz(3) not null,
  done_by uuid not null default actor_id(),
  unique (capture_id, org_id),
  foreign key (capture_id, org_id, hunter_id) references purchases (capture_id, org_id, hunter_id),
  foreign key (org_id, done_by) references users (org_id, id)
);
create index on butcherings (org_id, done_at) include (capture_id, left_grams);
create index on butcherings (hunter_id);
call count_revisions('butcherings');
call log_changes('butcherings');
call open_to_staff('butcherings');
call open_to_its_hunter('butcherings');
grant insert (hunter_id, capture_id, meat_grams, loss_grams, done_at), update (meat_grams, loss_grams, done_at)
  on butcherings to gm_staff;
grant delete on butcherings to gm_admin;

-- Rows of their own, so that the weights which were paid for are never overwritten.
create table butchered_parts (
  org_id uuid not null default actor_org(),
  hunter_id uuid not null,
  capture_id uuid not null,
  part_type_id uuid not null,
  grams weight not null,
  primary key (capture_id, part_type_id),
  foreign key (capture_id, org_id) references butcherings (capture_id, org_id) on delete cascade,
  foreign key (capture_id, org_id, hunter_id) references captures (id, org_id, hunter_id),
  foreign key (org_id, part_type_id) references part_types (org_id, id)
);
call log_changes('butchered_parts', 'capture_id');
call open_to_staff('butchered_parts');
call open_to_its_hunter('butchered_parts');
grant insert, update (grams), delete on butchered_parts to gm_staff;

-- Half-up to one decimal, in exact arithmetic.
create function yield_pct(meat_grams bigint, carcass_grams bigint) returns numeric language sql immutable parallel safe
return round(meat_grams * 100.0 / nullif(carcass_grams, 0), 1);
