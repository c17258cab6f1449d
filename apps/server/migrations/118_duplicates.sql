-- Staff enter an animal for a hunter who has no signal, and the hunter's own record of it arrives later.

create function looks_like_walk_in(own captures, walk_in captures) returns boolean language sql stable
return own.hunter_id = walk_in.hunter_id and own.species = walk_in.species
  and own.recorded_by = own.hunter_id and own.status = 'registered' and own.condition is null
  and walk_in.recorded_by <> walk_in.hunter_id and walk_in.status <> 'registered'
  and own.captured_at between walk_in.captured_at - interval '36 hours' and walk_in.captured_at + interval '36 hours';

-- The one way for staff to remove a capture. What the hunter wrote moves to the record that has the stages, and the log keeps the rest.
create function merge_duplicate(own_id uuid, walk_in_id uuid) returns void language plpgsql security definer set search_path = public, pg_temp as $$
declare
  own captures;
  walk_in captures;
begin
  perform from captures where id in (own_id, walk_in_id) and org_id = actor_org() order by id for update;
  select * into own from captures where id = own_id and org_id = actor_org();
  select * into walk_in from captures where id = walk_in_id and org_id = actor_org();
  if own.id is null or walk_in.id is null then perform refuse('not_found'); end if;
  if not looks_like_walk_in(own, walk_in) then perform refuse('not_duplicates'); end if;

  delete from captures where id = own.id;
  update captures set
    -- The hunter knows when it was caught, unless they wrote it down only after delivering it.
    captured_at = case when own.captured_at <= (select received_at from receptions where capture_id = walk_in.id) then own.captured_at else captured_at end,
    place_name = coalesce(nullif(own.place_name, ''), place_name),
    lat = coalesce(own.lat, lat),
    lng = coalesce(own.lng, lng),
    method = own.method,
    sex = coalesce(nullif(sex, 'unknown'), own.sex),
    age_class = coalesce(nullif(age_class, 'unknown'), own.age_class),
    estimated_grams = coalesce(own.estimated_grams, estimated_grams),
    municipality = coalesce(own.municipality, municipality),
    purpose = coalesce(own.purpose, purpose),
    mesh_override = coalesce(own.mesh_override, mesh_override),
    hygiene = own.hygiene || hygiene,
    notes = left(concat_ws(E'\n', nullif(own.notes, ''), nullif(notes, '')), 2000),
    photo_ids = (own.photo_ids || photo_ids)[:3],
    -- It is the hunter's own record now, and so no candidate for a second merge.
    recorded_by = own.recorded_by
  where id = walk_in.id;
end $$;
revoke execute on function merge_duplicate from public;
grant execute on function merge_duplicate to gm_staff;
