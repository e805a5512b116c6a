-- A thread is a child's with one doctor, or with one clinic's front desk.
create table conversations (
  id uuid primary key default gen_random_uuid(),
  child_id uuid not null references children,
  doctor_id uuid references users,
  clinic_id uuid references clinics,
  last_message_at timestamptz,
  check ((doctor_id is null) <> (clinic_id is null)),
  unique (child_id, doctor_id),
  unique (child_id, clinic_id)
);
