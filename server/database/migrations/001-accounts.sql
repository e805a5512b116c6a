create extension if not exists btree_gist;
create extension if not exists pg_trgm;

create table clinics (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  timezone text not null,
  phone text,
  address text
);

create table users (
  id uuid primary key default gen_random_uuid(),
  role text not null check (role in ('guardian', 'doctor', 'staff', 'admin')),
  full_name text not null,
  search_name text not null,
  email text,
  email_proven_at timestamptz,
  -- The desk's last correction of the address, until the family has seen it.
  email_correction jsonb,
  phone text,
  second_phone text,
  notifications jsonb not null
    default '{"messages": true, "queue": true, "visits": true, "reminders": true}',
  password_hash text,
  clinic_id uuid references clinics,
  specialty text,
  consult_types text[],
  active boolean not null default true,
  created_at timestamptz not null,
  deleted_at timestamptz,
  check (role not in ('doctor', 'staff') or clinic_id is not null)
);
create unique index users_email on users (email) where deleted_at is null;
create index users_working on users (role, clinic_id) where role <> 'guardian';
create index users_search on users using gin (search_name gin_trgm_ops);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  user_agent text,
  created_at timestamptz not null,
  last_used_at timestamptz not null
);
create index sessions_user on sessions (user_id);
create index sessions_age on sessions (last_used_at);

-- A code's row outlives it by a day: the rows are also the tally of an address's wrong tries.
create table codes (
  id uuid primary key default gen_random_uuid(),
  email text not null,
  -- The signed-in account that asked for it; null for a code that signs in.
  user_id uuid references users,
  -- Null once the code is used or replaced.
  digest text,
  wrong_tries smallint not null default 0,
  created_at timestamptz not null
);
create index codes_email on codes (email);
create index codes_age on codes (created_at);

-- The layout is rate-limiter-flexible's.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
