-- A visit's queue entry is part of its row, so that the two can never disagree. It is in the queue
-- while its status says so. `position` only orders; the place shown is the rank.
alter table appointments
  add position integer,
  add entered_at timestamptz,
  add called_at timestamptz,
  -- Only a consult that its doctor completed is timed.
  add consult_minutes real;

create index appointments_timed on appointments (doctor_id, called_at) include (consult_minutes)
  where consult_minutes is not null;
create index appointments_calls_due on appointments (starts_at)
  where status = 'booked' and type <> 'clinic';
create index appointments_queued on appointments (date)
  where status in ('checked_in', 'waiting', 'in_consult');
create index appointments_open on appointments (clinic_id, date)
  where status in ('booked', 'checked_in', 'waiting', 'in_consult');
