-- A photo is uploaded first and named by its capture afterwards, so that one confirmed save is all or nothing.
create table photos (
  id uuid primary key,
  org_id uuid not null default actor_org(),
  uploaded_by uuid not null default actor_id(),
  file_key text not null,
  created_at timestamptz(3) not null default now(),
  foreign key (org_id, uploaded_by) references users (org_id, id)
);
call log_changes('photos');
call open_to_staff('photos');
create policy hunter_rows on photos to gm_hunter
using (uploaded_by = (select actor_id()) or exists (select from captures where photos.id = any (photo_ids)));
grant select on photos to gm_hunter;
grant insert (id, file_key) on photos to gm_hunter, gm_staff;

-- An array has no foreign key. Without this, naming somebody else's photo would be a way to see it.
create function require_reachable_photos() returns trigger language plpgsql as $$
begin
  if exists (select from unnest(new.photo_ids) named where not exists (select from photos where id = named)) then
    perform refuse('unknown_photo');
  end if;
  return new;
end $$;
create trigger require_reachable_photos before insert or update of photo_ids on captures
for each row when (new.photo_ids <> '{}') execute function require_reachable_photos();
