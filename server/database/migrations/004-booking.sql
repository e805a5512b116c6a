create table availability (
  id uuid primary key default gen_random_uuid(),
  doctor_id uuid not null references users,
  weekday smallint not null check (weekday between 0 and 6),
  -- Clinic time, as HH:MM.
  start text not null,
  "end" text not null,
  slot_minutes smallint not null check (slot_minutes between 10 and 60)
);
create index availability_doctor on availability (doctor_id);

create table blocked_dates (
  id uuid primary key default gen_random_uuid(),
  doctor_id uuid not null references users,
  date date not null,
  reason text,
  unique (doctor_id, date)
);

create table appointments (
  id uuid primary key default gen_random_uuid(),
  child_id uuid not null references children,
  guardian_id uuid not null references users,
  doctor_id uuid not null references users,
  clinic_id uuid not null references clinics,
  booked_by uuid not null references users,
  client_id uuid,
  type text not null check (type in ('clinic', 'remote', 'video')),
  -- False for a walk-in or a consult started from a conversation, which takes no slot.
  scheduled boolean not null default true,
  -- The day in the clinic's time zone.
  date date not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  reason text not null default '',
  status text not null check (
    status in ('booked', 'checked_in', 'waiting', 'in_consult', 'completed', 'cancelled', 'no_show')
  ),
  -- The doctor's hours or blocked dates no longer cover it.
  stranded boolean not null default false,
  times_moved integer not null default 0,
  room_name text,
  created_at timestamptz not null,
  cancelled_at timestamptz,
  cancelled_by uuid references users,
  constraint appointments_no_overlap exclude using gist (
    doctor_id with =, tstzrange(starts_at, ends_at) with &&
  ) where (scheduled and status <> 'cancelled')
);
create index appointments_doctor_day on appointments (doctor_id, date);
create index appointments_child on appointments (child_id, doctor_id);
create index appointments_guardian on appointments (guardian_id, starts_at, id);
create index appointments_doctor on appointments (doctor_id, starts_at, id);
create index appointments_clinic on appointments (clinic_id, starts_at, id);
create unique index appointments_once on appointments (booked_by, client_id)
  where client_id is not null;

-- The desk finds a family by part of an address or a number.
create index users_email_search on users using gin (email gin_trgm_ops);
create index users_phone_search on users using gin (phone gin_trgm_ops);
create index users_second_phone_search on users using gin (second_phone gin_trgm_ops);
