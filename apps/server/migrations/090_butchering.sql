create table butcherings (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default actor_org(),
  hunter_id uuid not null,
  capture_id uuid not null unique,
  meat_grams integer not null check (meat_grams >= 0),
  loss_grams integer not null check (loss_grams between 0 and 500000),
  done_at timestamptz(3) not null,
  done_by uuid not null default actor_id(),
  unique (capture_id, org_id),
  foreign key (capture_id, org_id, hunter_id) references purchases (capture_id, org_id, hunter_id),
  foreign key (org_id, done_by) references users (org_id, id)
);
call count_revisions('butcherings');
call log_changes('butcherings');
call open_to_staff('butcherings');
call open_to_its_hunter('butcherings');
grant insert (hunter_id, capture_id, meat_grams, loss_grams, done_at), update (meat_grams, loss_grams, done_at)
  on butcherings to gm_staff;
grant delete on butcherings to gm_admin;

-- Half-up to one decimal, in exact arithmetic.
create function yield_pct(meat_grams bigint, carcass_grams bigint) returns numeric language sql immutable parallel safe
return round(meat_grams * 100.0 / nullif(carcass_grams, 0), 1);
