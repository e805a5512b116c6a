-- A notice is for one person. A newer one with the same key replaces it.
alter table notices rename guardian_id to user_id;
alter index notices_guardian rename to notices_user;
alter table notices
  drop constraint notices_appointment_id_key,
  drop constraint notices_kind_check,
  alter appointment_id drop not null,
  -- Its series and what it is about, as "change:<appointment's id>".
  add key text,
  add child_id uuid,
  add conversation_id uuid,
  add record_id uuid,
  -- What its words are made from.
  add facts jsonb,
  add expires_at timestamptz,
  add seen_at timestamptz,
  -- A dismissed notice stays, so that it is not raised again.
  add dismissed_at timestamptz,
  add mail_key text,
  -- Set while it holds only as long as this doctor's queue says so.
  add queue_doctor_id uuid,
  -- The desk that phones the family unless something else reaches it.
  add desk_clinic_id uuid,
  add phoned_at timestamptz;

update notices
set key = 'change:' || a.id, child_id = a.child_id,
  expires_at = notices.created_at + interval '90 days',
  facts = jsonb_build_object(
    'byClinic', true, 'type', a.type, 'startsAt', a.starts_at, 'timezone', clinic.timezone,
    'doctorName', doctor.full_name, 'clinicName', clinic.name,
    'previous', jsonb_build_object(
      'startsAt', previous_starts_at, 'timezone', clinic.timezone,
      'doctorName', doctor.full_name, 'clinicName', clinic.name))
from appointments a
join clinics clinic on clinic.id = a.clinic_id
join users doctor on doctor.id = a.doctor_id
where a.id = notices.appointment_id;

alter table notices
  drop previous_starts_at,
  alter key set not null,
  alter facts set not null,
  alter expires_at set not null;

drop index notices_age;
create index notices_age on notices (expires_at);
create unique index notices_key on notices (key, user_id);
create index notices_child on notices (child_id);
create index notices_queue on notices (queue_doctor_id) where queue_doctor_id is not null;
create index notices_desk on notices (desk_clinic_id) where desk_clinic_id is not null;

alter table mails
  add has_failed boolean not null default false,
  -- Set for a mail that goes to whatever address this account has when it is sent.
  add user_id uuid;

-- A visit's mails are keyed by their recipient too. Those that still wait keep their order, and a
-- reminder's old key stays taken.
create temporary table waiting_reminders on commit drop as
select key, next_try_at, expires_at from mails where sealed is not null and key like 'reminder:%';
update mails
set key = key || ':' || a.guardian_id, follows = follows || ':' || a.guardian_id
from appointments a
where sealed is not null and key ~ '^(visit|reminder):' and a.id::text = split_part(key, ':', 2);
insert into mails (key, next_try_at, expires_at) select * from waiting_reminders
on conflict do nothing;

alter table users alter notifications
  set default '{"messages": true, "queue": true, "visits": true, "reminders": true, "records": true}';
update users set notifications = notifications || '{"records": true}';
