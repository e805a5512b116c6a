alter table invitations
  -- `guardian` adds a guardian to `child_ids`. `family` hands over the desk's entry `guardian_id`,
  -- and `recovery` the account of a family that is locked out.
  add kind text check (kind in ('guardian', 'family', 'recovery')),
  -- It is for a parent whom a spreadsheet listed with the child.
  add from_import boolean not null default false;
update invitations set kind = case
  when child_ids is not null then 'guardian'
  when (select kept_by_desk from users where id = guardian_id) then 'family'
  else 'recovery' end;
alter table invitations alter kind set not null;

alter table approvals
  -- Who would gain and lose which child. Requests made by 2.0.0 have a `summary` instead.
  add effect jsonb,
  alter summary drop not null,
  drop basis;
create index approvals_open_details on approvals using hash (details) where closed_at is null;

-- The family that took over this one's children when its entry closed.
alter table users add merged_into uuid references users;
update users set merged_into = (detail ->> 'into')::uuid
from audit_events where action = 'guardian.merged' and subject_id = users.id;

-- Guardians who were taken off a child, with the name and address that they had then.
create table removals (
  child_id uuid not null references children,
  guardian_id uuid not null references users,
  full_name text not null,
  -- Null if a guardian who stayed shares it.
  email text,
  removed_at timestamptz not null,
  primary key (child_id, guardian_id)
);
create index removals_guardian on removals (guardian_id);

-- Earlier removals are in the audit trail. Each is followed through the merges that came after it.
with recursive removed as (
  select coalesce(child.merged_into, child.id) as child_id, person.id as guardian_id,
    person.merged_into, person.full_name, person.email, event.at
  from audit_events event
  join children child on child.id = event.child_id
  join users person on person.id = case event.action
    when 'child.moved' then (event.detail ->> 'from')::uuid else event.subject_id end
  where event.action = 'guardian.removed'
    or (event.action = 'child.moved' and event.detail ->> 'approvedBy' is not null
      and not person.kept_by_desk)
  union all
  select child_id, heir.id, heir.merged_into, removed.full_name, removed.email, at
  from removed join users heir on heir.id = removed.merged_into
)
insert into removals
select distinct on (child_id, guardian_id) child_id, guardian_id, full_name,
  case when not exists (
    select from guardianships link join users on users.id = link.guardian_id
    where link.child_id = removed.child_id and users.email = removed.email) then email end,
  at
from removed
where merged_into is null and not exists (
  select from guardianships link
  where (link.child_id, link.guardian_id) = (removed.child_id, removed.guardian_id))
order by child_id, guardian_id, at desc;

-- A doctor keeps the charts in which they have an entry.
create index records_by_doctor on records (author_id, child_id)
  where author_role = 'doctor' and withdrawn_at is null;
