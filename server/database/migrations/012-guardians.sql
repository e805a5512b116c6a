-- Who may see a child. `children.guardian_id` names the main guardian, and by itself opens nothing:
-- a child whom the desk added to an account has no row here until the invitation is accepted.
create table guardianships (
  child_id uuid not null references children,
  guardian_id uuid not null references users,
  added_by uuid not null references users,
  approved_by uuid references users,
  since timestamptz not null,
  primary key (child_id, guardian_id)
);
create index guardianships_guardian on guardianships (guardian_id, child_id);

insert into guardianships (child_id, guardian_id, added_by, since)
select id, guardian_id, coalesce(
    (select actor_id from audit_events where child_id = children.id and action = 'child.added' limit 1),
    guardian_id),
  created_at
from children;

-- A visit is its child's, whoever the guardians come to be.
alter table appointments drop guardian_id;
