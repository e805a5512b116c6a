create table children (
  id uuid primary key default gen_random_uuid(),
  guardian_id uuid not null references users,
  full_name text not null,
  search_name text collate "C" not null,
  date_of_birth date not null,
  sex text not null check (sex in ('f', 'm', 'other')),
  blood_group text,
  allergies text[] not null default '{}',
  no_known_allergies boolean not null default false,
  primary_doctor_id uuid references users,
  photo_key uuid,
  -- Chosen by the form that added the child, so that saving again after a lost reply adds no twin.
  client_id uuid,
  created_at timestamptz not null,
  deleted_at timestamptz
);
create index children_guardian on children (guardian_id);
create index children_search on children using gin (search_name gin_trgm_ops);
