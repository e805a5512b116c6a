alter table records
  -- The day that the record is about, which may be long before it was entered.
  add column occurred_on date,
  add column kept_from_family boolean not null default false,
  -- Where its doctor worked when they wrote it.
  add column clinic_id uuid references clinics,
  -- The latest try of the form that `client_id` names.
  add column attempt integer;

-- An earlier record is dated by the day it was entered. A zone that this PostgreSQL does not know
-- must not stop the upgrade.
with zones as materialized (
  select id, timezone from clinics where timezone in (select name from pg_timezone_names)
), placed as (
  select r.id, case when r.author_role = 'doctor' then coalesce(a.clinic_id, u.clinic_id) end as clinic_id
  from records r
  join users u on u.id = r.author_id
  left join appointments a on a.id = r.appointment_id
)
update records
set clinic_id = placed.clinic_id,
  occurred_on = (
    created_at at time zone coalesce(zones.timezone, (select min(timezone) from zones), 'UTC')
  )::date
from placed left join zones on zones.id = placed.clinic_id
where placed.id = records.id;

alter table records alter column occurred_on set not null;

drop index records_child, records_child_kind;
create index records_child on records (child_id, occurred_on, seq) where withdrawn_at is null;
create index records_child_kind on records (child_id, kind, occurred_on, seq)
  where withdrawn_at is null;
