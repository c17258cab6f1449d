-- The hunter map's cell of about 5 km: the JIS X 0410 second-level code, then 1 SW, 2 SE, 3 NW or 4 NE. Null outside Japan.
create function mesh_of(lat numeric, lng numeric) returns text language plpgsql immutable strict parallel safe as $$
begin
  return case when lat between 20 and 46 and lng between 122 and 154 then
    floor(lat * 1.5)::text || floor(lng - 100)::text || (floor(lat * 12) % 8)::text || (floor(lng * 8) % 8)::text
      || (1 + floor(lng * 16) % 2 + 2 * (floor(lat * 24) % 2))::text
  end;
end $$;

-- Postgres keeps a domain's check ready, but reads a table's again for every statement.
create domain capture_code as text check (length(value) = 12);
create domain capture_method as text check (value in ('trap', 'gun'));
create domain sex as text check (value in ('male', 'female', 'unknown'));
create domain age_class as text check (value in ('adult', 'subadult', 'juvenile', 'unknown'));
create domain capture_purpose as text check (value in ('hunting', 'pestControl'));
create domain safety_condition as text check (value in ('refused', 'held', 'condemned'));
create domain weight as integer check (value between 1 and 500000);

create table captures (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default actor_org(),
  hunter_id uuid not null,
  code capture_code not null unique,
  species species not null,
  species_other text,
  captured_at timestamptz(3) not null,
  place_name text not null,
  lat double precision,
  lng double precision,
  method capture_method not null,
  sex sex not null,
  age_class age_class not null,
  estimated_grams weight,
  notes text not null default '',
  photo_ids uuid[] not null default '{}' check (cardinality(photo_ids) <= 3),
  municipality text,
  purpose capture_purpose,
  -- Prefectures print their own numbers.
  mesh_override text,
  mesh_code text generated always as (coalesce(mesh_override, mesh_of(lat::numeric, lng::numeric))) stored,
  -- Answers by question. One that was not answered is absent, never "normal".
  hygiene jsonb not null default '{}',
  place_key text not null generated always as (search_key(place_name)) stored,
  status text not null default 'registered',
  condition safety_condition,
  recorded_by uuid not null default actor_id(),
  constraint captures_species_named check (species <> 'other' or species_other is not null),
  constraint captures_place_given check (place_name ~ '[^[:space:]　]' or lat is not null),
  constraint captures_position_whole check ((lat is null) = (lng is null)),
  constraint captures_hunter foreign key (org_id, hunter_id) references users (org_id, hunter_id),
  -- Later stages repeat org_id and hunter_id, so that their policies need no join. This key keeps the copies true.
  unique (id, org_id, hunter_id)
);
-- A hunter's index ends in org_id, for the staff's policy. Without it, Postgres also reads the whole organization's index.
create index on captures (hunter_id, captured_at, id, org_id);
create index on captures (org_id, captured_at, id);
create index on captures (org_id, status, captured_at, id);
create index on captures (org_id, captured_at, id) where condition is not null;
call count_revisions('captures');
call log_changes('captures');
call open_to_staff('captures');
call open_to_its_hunter('captures');

-- Nobody is granted the status or the condition: they follow from the stages and restrictions that exist.
grant insert (hunter_id, code),
  insert (species, species_other, captured_at, place_name, lat, lng, method, sex, age_class, estimated_grams, notes, photo_ids,
    municipality, purpose, mesh_override, hygiene),
  update (species, species_other, captured_at, place_name, lat, lng, method, sex, age_class, estimated_grams, notes, photo_ids,
    municipality, purpose, mesh_override, hygiene)
  on captures to gm_hunter, gm_staff;
grant delete on captures to gm_hunter, gm_admin;

-- A trigger, because a policy would skip the row in silence.
create function lock_delivered_capture() returns trigger language plpgsql as $$
begin
  if old.status <> 'registered' or old.condition is not null then perform refuse('capture_locked'); end if;
  return coalesce(new, old);
end $$;
create trigger lock_delivered_capture before update or delete on captures
for each row when (actor_is_hunter()) execute function lock_delivered_capture();

-- Reception tells "another processor's" from "unknown", and learns nothing more.
create function code_exists(scanned text) returns boolean language sql stable security definer set search_path = public, pg_temp
return exists (select from captures where code = scanned);
revoke execute on function code_exists from public;
grant execute on function code_exists to gm_staff;
