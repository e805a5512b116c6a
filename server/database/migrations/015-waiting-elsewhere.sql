alter table clinics
  add queue_order text not null default 'arrival' check (queue_order in ('arrival', 'booked'));

alter table appointments
  -- Above 0, the family waits this far away until it has arrived.
  add travel_minutes smallint not null default 0,
  -- When it was told to set off.
  add come_in_at timestamptz,
  add arrived_at timestamptz,
  -- It was handed to a doctor who had no slot at its time. It keeps the time, and takes no slot.
  add overbooked boolean not null default false,
  -- Its Complete was taken back, so its length says nothing of the doctor's pace.
  add reopened boolean not null default false;

drop index appointments_timed;
create index appointments_history on appointments (doctor_id, starts_at)
  where status in ('completed', 'no_show');
create index appointments_child_queued on appointments (child_id)
  where status in ('checked_in', 'waiting', 'in_consult');
