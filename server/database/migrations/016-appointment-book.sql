alter table availability
  -- Null is the doctor's own clinic, so that a doctor of one site takes their hours along to another.
  add clinic_id uuid references clinics,
  add purpose text not null default 'any' check (purpose in ('any', 'sick', 'checkup')),
  -- Families can book each slot only this long before it starts.
  add opens_hours_before smallint check (opens_hours_before > 0);

alter table blocked_dates
  -- Part of the day, as HH:MM on the clock of the site where the doctor would be. Null is all day.
  add start text,
  add "end" text,
  add cover_doctor_id uuid references users,
  add check ((start is null) = ("end" is null)),
  drop constraint blocked_dates_doctor_id_date_key;
create unique index blocked_dates_once on blocked_dates (doctor_id, date, coalesce(start, ''));
create index blocked_dates_cover on blocked_dates (cover_doctor_id, date)
  where cover_doctor_id is not null;

create table closures (
  id uuid primary key default gen_random_uuid(),
  clinic_id uuid not null references clinics,
  date date not null,
  reason text,
  unique (clinic_id, date)
);

alter table appointments
  add purpose text not null default 'any' check (purpose in ('any', 'sick', 'checkup')),
  -- When the family asked to be told of an earlier time, which is also its turn.
  add wants_earlier_since timestamptz,
  -- Of the last request with its `client_id`: they tell a repeat from a correction.
  add attempt integer,
  add request_digest text;
create index appointments_want_earlier on appointments (doctor_id, starts_at)
  where wants_earlier_since is not null and status = 'booked';
create index notices_offers on notices ((facts #>> '{offer,doctorId}')) where kind = 'earlier_slot';
