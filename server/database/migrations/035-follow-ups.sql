-- A request that a child come back. It is deleted once the child has been seen again.
create table follow_ups (
  id uuid primary key default gen_random_uuid(),
  child_id uuid not null references children,
  doctor_id uuid references users,
  -- The clinic whose desk lists it when it is overdue.
  clinic_id uuid not null references clinics,
  due_on date not null,
  purpose text not null check (purpose in ('any', 'sick', 'checkup')),
  created_at timestamptz not null,
  -- The family has been given its notice.
  is_announced boolean not null default false,
  -- The visit that was booked for it. While this is null, the follow-up is open.
  appointment_id uuid references appointments on delete set null
);
create index follow_ups_child on follow_ups (child_id);
create index follow_ups_open on follow_ups (clinic_id, due_on, id) where appointment_id is null;
create index follow_ups_to_announce on follow_ups (clinic_id, due_on)
  where appointment_id is null and not is_announced;
create index follow_ups_booked on follow_ups (appointment_id) where appointment_id is not null;
