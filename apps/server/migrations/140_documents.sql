-- Nobody may change a document's content or remove its row. A deleted one only leaves the lists.
create table documents (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default actor_org(),
  hunter_id uuid not null,
  type text not null check (type in ('slip', 'delivery', 'receipt', 'invoice')),
  number text not null,
  qualified boolean not null,
  period_from date,
  period_to date,
  -- Its deliveries' first and last days, by which it is searched and filed.
  first_day date not null,
  last_day date not null,
  total_yen bigint not null,
  content jsonb not null,
  file_key text,
  state text not null default 'live' check (state in ('live', 'superseded', 'deleted')),
  outdated boolean not null default false,
  supersedes uuid unique,
  confirm_by date,
  confirmation text check (confirmation in ('hunter', 'silence')),
  confirmed_at timestamptz(3),
  issued_at timestamptz(3) not null default clock_timestamp(),
  issued_by uuid not null default actor_id(),
  unique (org_id, number),
  unique (id, org_id, hunter_id),
  foreign key (org_id, hunter_id) references users (org_id, hunter_id),
  foreign key (org_id, issued_by) references users (org_id, id),
  foreign key (supersedes, org_id, hunter_id) references documents (id, org_id, hunter_id)
);
create index on documents (org_id, issued_at, id);
create index on documents (hunter_id, issued_at, id, org_id);
create index on documents (org_id, type, last_day);
create index on documents (org_id) where outdated and state = 'live';
create index on documents (issued_at) where file_key is null;
create index on documents (confirm_by) where confirmation is null and state = 'live';
call log_changes('documents');
call open_to_staff('documents');
create policy hunter_rows on documents to gm_hunter using (hunter_id = (select actor_id()) and state <> 'deleted');
create policy deleted_for_admins_only on documents as restrictive to gm_staff using (state <> 'deleted' or current_user = 'gm_admin');
grant select, update (confirmation, confirmed_at) on documents to gm_hunter;
grant insert (hunter_id, type, number, qualified, period_from, period_to, first_day, last_day, total_yen, content, supersedes, confirm_by),
  update (state, file_key) on documents to gm_staff;
grant update (file_key, confirmation, confirmed_at) on documents to gm_system;

-- These two have no foreign key to the animal or the payment: a document that is no longer live outlasts them.
create table document_items (
  org_id uuid not null default actor_org(),
  hunter_id uuid not null,
  document_id uuid not null,
  capture_id uuid not null,
  type text not null,
  live boolean not null default true,
  -- An invoice's rounding at this delivery's rate, dated at the invoice's last reception.
  rounding_yen integer not null default 0,
  tax_percent integer not null,
  last_day date not null,
  primary key (document_id, capture_id),
  foreign key (document_id, org_id, hunter_id) references documents (id, org_id, hunter_id)
);
create unique index document_items_one_invoice on document_items (capture_id) where live and type = 'invoice';
create index on document_items (capture_id);
call log_changes('document_items', 'document_id');
call open_to_staff('document_items');
call open_to_its_hunter('document_items');
grant insert on document_items to gm_staff;

create table receipt_lines (
  org_id uuid not null default actor_org(),
  hunter_id uuid not null,
  document_id uuid not null,
  capture_id uuid not null,
  payment_id uuid not null,
  yen integer not null check (yen > 0),
  live boolean not null default true,
  primary key (document_id, capture_id, payment_id),
  foreign key (document_id, org_id, hunter_id) references documents (id, org_id, hunter_id)
);
create index on receipt_lines (payment_id) where live;
create index on receipt_lines (hunter_id) where live;
call log_changes('receipt_lines', 'document_id');
call open_to_staff('receipt_lines');
call open_to_its_hunter('receipt_lines');
grant insert on receipt_lines to gm_staff;

create function receipt_money_once() returns trigger language plpgsql as $$
declare
  paid integer;
begin
  select yen into paid from payments where id = new.payment_id and hunter_id = new.hunter_id for no key update;
  if not found or paid < (select sum(yen) from receipt_lines where payment_id = new.payment_id and live) then
    perform refuse('already_receipted');
  end if;
  return null;
end $$;
create trigger receipt_money_once after insert on receipt_lines for each row execute function receipt_money_once();

create function move_document_on() returns trigger language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if new.file_key is distinct from old.file_key and old.file_key is not null then perform refuse('file_already_stored'); end if;
  if new.state <> old.state then
    if new.state = 'live' or old.state = 'deleted' then perform refuse('document_not_live'); end if;
    update document_items set live = false where document_id = new.id;
    update receipt_lines set live = false where document_id = new.id;
  end if;
  return null;
end $$;
create trigger move_document_on after update of state, file_key on documents for each row execute function move_document_on();

-- A correction to what a live document states marks it as outdated, and a deletion of it is refused.
create function guard_documented() returns trigger language plpgsql security definer set search_path = public, pg_temp as $$
declare
  stating uuid[];
begin
  if tg_table_name = 'payments' then
    stating := array(select document_id from receipt_lines where payment_id = old.id and live);
  else
    stating := array(select document_id from document_items where capture_id = coalesce(new.capture_id, old.capture_id) and live);
  end if;
  if stating = '{}' then return null; end if;
  if tg_argv[0] = 'refuse' then
    perform refuse('stage_in_use', jsonb_build_object('obstacles', (select string_agg(number, ', ' order by number) from documents where id = any (stating))));
  end if;
  -- The hunter before the documents, as a change of registration locks them.
  perform from users where id = coalesce(new.hunter_id, old.hunter_id) for key share;
  update documents set outdated = true where id = any (stating) and not outdated;
  return null;
end $$;
create trigger keep_documented after delete on purchases for each row execute function guard_documented('refuse');
create trigger keep_documented after delete on payments for each row execute function guard_documented('refuse');
create trigger outdate_documents after update on purchases for each row
when ((old.rank_id, old.adjustments, old.tax_percent, old.total_yen) <> (new.rank_id, new.adjustments, new.tax_percent, new.total_yen))
execute function guard_documented('mark');
create trigger outdate_documents after update on receptions for each row
when ((old.received_on, old.carcass_grams) <> (new.received_on, new.carcass_grams)) execute function guard_documented('mark');
create trigger outdate_documents after update on part_weights for each row
when ((old.grams, old.yen_per_kg) <> (new.grams, new.yen_per_kg)) execute function guard_documented('mark');
create trigger outdate_documents_by_line after insert or delete on part_weights for each row execute function guard_documented('mark');
create trigger outdate_documents after update on payments for each row
when ((old.yen, old.method, old.paid_on) <> (new.yen, new.method, new.paid_on)) execute function guard_documented('mark');

create function outdate_by_registration() returns trigger language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update documents d set outdated = true
  where d.hunter_id = new.id and d.type = 'invoice' and d.state = 'live' and not d.outdated and exists (
    select from document_items i join receptions r using (capture_id)
    where i.document_id = d.id and d.content #>> '{seller,invoiceRegNo}' is distinct from
      case when r.received_on <@ daterange(new.registered_from, new.registered_to, '[]') then new.invoice_reg_no end
  );
  return null;
end $$;
create trigger outdate_documents after update of invoice_reg_no, registered_from, registered_to on users
for each row execute function outdate_by_registration();
