-- From the public form. Only the operator sees these, and none belongs to an organization until it is approved.
create table applications (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  contact_name text not null,
  email text not null,
  phone text not null default '',
  address text not null default '',
  message text not null default '',
  decision text not null default 'pending' check (decision in ('pending', 'approved', 'rejected')),
  created_at timestamptz(3) not null default now()
);
-- Sending the form again, as after a lost reply, adds no second application.
create unique index on applications (lower(email), name) where decision = 'pending';
call open_to_system('applications');
grant insert, update (decision) on applications to gm_system;
