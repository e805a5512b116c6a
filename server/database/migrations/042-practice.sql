create table practice (
  is_only_row boolean primary key default true check (is_only_row),
  -- Until an admin sets the name and the phone, the first clinic's are shown.
  name text,
  phone text,
  first_clinic_id uuid references clinics,
  privacy_url text,
  requires_authenticator boolean not null default false
);

insert into practice (first_clinic_id) values ((
  select clinics.id from audit_events join clinics on clinics.id = subject_id
  where action = 'clinic.added' order by audit_events.id limit 1));
