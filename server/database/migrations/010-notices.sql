-- A device is forgotten when it signs out.
create table devices (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  session_id uuid not null references sessions on delete cascade,
  push_token text not null unique,
  platform text not null
);
create index devices_session on devices (session_id);

-- The clinic's last change to a visit, until the family has seen it.
create table notices (
  id uuid primary key,
  appointment_id uuid not null unique references appointments,
  guardian_id uuid not null references users,
  kind text not null check (kind in ('moved', 'cancelled')),
  previous_starts_at timestamptz not null,
  created_at timestamptz not null
);
create index notices_guardian on notices (guardian_id, created_at);
create index notices_age on notices (created_at);
