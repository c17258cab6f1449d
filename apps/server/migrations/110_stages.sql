-- What holds across the stages of one animal.

create function derive_status() returns trigger language plpgsql security definer set search_path = public, pg_temp as $$
declare
  animal uuid := coalesce(new.capture_id, old.capture_id);
  reached text;
begin
  -- Locking first makes two lots deleted at once see each other's work.
  perform from captures where id = animal for no key update;
  reached := case
    when exists (select from lot_sources where capture_id = animal) then 'processed'
    when exists (select from butcherings where capture_id = animal) then 'butchered'
    when exists (select from purchases where capture_id = animal) then 'graded'
    when exists (select from receptions where capture_id = animal) then 'received'
    else 'registered'
  end;
  update captures set status = reached, updated_at = now() where id = animal and status <> reached;
  return null;
end $$;
create trigger set_status after insert or delete on receptions for each row execute function derive_status();
create trigger set_status after insert or delete on purchases for each row execute function derive_status();
create trigger set_status after insert or delete on butcherings for each row execute function derive_status();
create trigger set_status after insert or delete on lot_sources for each row execute function derive_status();

-- People enter times to the minute, so the seconds of one minute are no disorder.
create function is_earlier(stage timestamptz, predecessor timestamptz) returns boolean language sql stable
return date_trunc('minute', stage) < date_trunc('minute', predecessor);

create function keep_stages_in_order() returns trigger language plpgsql as $$
declare
  animal uuid := to_jsonb(new) ->> tg_argv[0];
begin
  if exists (
    select from captures c
    join receptions r on r.capture_id = c.id
    left join purchases p on p.capture_id = c.id
    left join butcherings b on b.capture_id = c.id
    where c.id = animal
      and (is_earlier(r.received_at, c.captured_at) or is_earlier(p.graded_at, r.received_at) or is_earlier(b.done_at, p.graded_at))
  ) then
    perform refuse('stage_out_of_order');
  end if;
  return null;
end $$;
create trigger in_order after update of captured_at on captures for each row execute function keep_stages_in_order('id');
create trigger in_order after insert or update of received_at on receptions for each row execute function keep_stages_in_order('capture_id');
create trigger in_order after insert or update of graded_at on purchases for each row execute function keep_stages_in_order('capture_id');
create trigger in_order after insert or update of done_at on butcherings for each row execute function keep_stages_in_order('capture_id');
