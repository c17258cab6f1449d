create table payments (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default actor_org(),
  hunter_id uuid not null,
  yen integer not null check (yen > 0),
  method text not null check (method in ('cash', 'transfer')),
  paid_on date not null,
  -- The deliveries that it is for. Without any, it goes to the oldest.
  capture_ids uuid[] not null default '{}',
  note text not null default '',
  recorded_by uuid not null default actor_id(),
  unique (id, org_id, hunter_id),
  constraint payments_hunter foreign key (org_id, hunter_id) references users (org_id, hunter_id),
  foreign key (org_id, recorded_by) references users (org_id, id)
);
create index on payments (hunter_id, paid_on, org_id) include (yen);
create index on payments (org_id, paid_on);
call count_revisions('payments');
call log_changes('payments');
call open_to_staff('payments');
call open_to_its_hunter('payments');
grant insert (hunter_id, yen, method, paid_on, capture_ids, note), update (yen, method, paid_on, capture_ids, note) on payments to gm_staff;
grant delete on payments to gm_admin;

-- A trigger, because a policy would skip a transfer's correction in silence.
create function keep_transfers_to_admins() returns trigger language plpgsql as $$
begin
  if 'transfer' in (old.method, new.method) and current_user = 'gm_staff' then raise insufficient_privilege; end if;
  return new;
end $$;
create trigger keep_transfers_to_admins before insert or update on payments for each row execute function keep_transfers_to_admins();

-- A hunter's, or without one the account that the processor pays from. Staff see neither.
create table bank_accounts (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default actor_org() references organizations,
  hunter_id uuid,
  bank_code text not null check (bank_code ~ '^[0-9]{4}$'),
  bank_name text not null,
  branch_code text not null check (branch_code ~ '^[0-9]{3}$'),
  branch_name text not null,
  account_type text not null check (account_type in ('ordinary', 'current', 'savings', 'other')),
  account_number text not null check (account_number ~ '^[0-9]{7}$'),
  holder text not null,
  client_code text,
  unique nulls not distinct (hunter_id, org_id),
  foreign key (org_id, hunter_id) references users (org_id, hunter_id)
);
call count_revisions('bank_accounts');
call log_changes('bank_accounts');
call open_to_admins('bank_accounts');
call open_to_its_hunter('bank_accounts');
grant insert, update (bank_code, bank_name, branch_code, branch_name, account_type, account_number, holder, client_code)
  on bank_accounts to gm_admin, gm_hunter;

-- A transfer file. Making it pays nobody; marking it paid does, once.
create table transfer_files (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default actor_org() references organizations,
  month text not null,
  pay_on date not null,
  total_yen bigint not null,
  -- The payer, and each hunter's account and amount, as they were when the file was made.
  content jsonb not null,
  state text not null default 'open' check (state in ('open', 'paid', 'cancelled')),
  created_at timestamptz(3) not null default now()
);
-- With one open file at most, no hunter can be in two.
create unique index transfer_files_one_open on transfer_files (org_id) where state = 'open';
create index on transfer_files (org_id, month);
-- A hunter's balance says what is on its way, so they hear that a file changed. They cannot read it.
call log_changes('transfer_files', audience => 'hunters');
call open_to_admins('transfer_files');
grant insert, update (state) on transfer_files to gm_admin;

-- Staff may not read the file, yet must not hand out cash that is already on its way by transfer.
create function awaiting_transfer_yen(hunter uuid) returns bigint language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return (
    select coalesce(sum(line.yen), 0)
    from transfer_files f, jsonb_to_recordset(f.content -> 'transfers') line ("hunterId" uuid, yen integer)
    where f.org_id = actor_org() and f.state = 'open' and line."hunterId" = hunter and (hunter = actor_id() or not actor_is_hunter())
  );
end $$;
