create table receptions (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default actor_org(),
  hunter_id uuid not null,
  capture_id uuid not null unique,
  received_at timestamptz(3) not null,
  received_on date not null generated always as (japan_day(received_at)) stored,
  received_by uuid not null default actor_id(),
  carcass_grams weight not null,
  temp_note text not null default '',
  temperature_tenths integer,
  inspection text check (inspection in ('passed', 'abnormal')),
  -- Short enough to write on a tag.
  tag_number integer not null default next_number('tag'),
  unique (org_id, tag_number),
  unique (capture_id, org_id, hunter_id),
  foreign key (capture_id, org_id, hunter_id) references captures (id, org_id, hunter_id),
  foreign key (org_id, received_by) references users (org_id, id)
);
create index on receptions (org_id, received_on);
create index on receptions (hunter_id, received_on, org_id);
call count_revisions('receptions');
call log_changes('receptions');
call open_to_staff('receptions');
call open_to_its_hunter('receptions');
grant insert (hunter_id, capture_id, received_at, carcass_grams, temp_note, temperature_tenths, inspection),
  update (received_at, carcass_grams, temp_note, temperature_tenths, inspection)
  on receptions to gm_staff;
-- Staff have no DELETE grant on any stage, so their attempt is an error. Row security alone would delete nothing, in silence.
grant delete on receptions to gm_admin;
