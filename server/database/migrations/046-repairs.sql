-- A merge in 2.0.0 could give a child back to a guardian who had been removed. The family may have
-- wanted that, so an admin is asked about each one who did not return by accepting an invitation.
with recursive events as (
  select event.*, coalesce(child.merged_into, child.id) as chart_id
  from audit_events event left join children child on child.id = event.child_id
  where action in ('guardian.removed', 'guardian.added', 'guardian.merged', 'child.merged')
), removed as (
  select chart_id, subject_id as guardian_id, at from events where action = 'guardian.removed'
  union all
  select chart_id, merged_into, at from removed join users on users.id = guardian_id
  where merged_into is not null
), returned as (
  select chart_id, guardian_id, max(at) as removed_at
  from removed join guardianships link using (guardian_id)
  where link.child_id = chart_id
  group by chart_id, guardian_id
)
insert into approvals (id, kind, details, summary, created_at, expires_at)
select gen_random_uuid(), 'removal',
  jsonb_build_object('childId', child.id, 'guardianId', person.id),
  format('Remove %s as a guardian of %s again. They were removed before, and a merge gave their access back. Have the front desk check with the family.',
    person.full_name, regexp_replace(child.full_name, '(\S)\S*', '\1.', 'g')),
  now(), now() + interval '10 years'
from returned
join children child on child.id = returned.chart_id and child.deleted_at is null
join users person on person.id = returned.guardian_id
where exists (
    select from events where at >= removed_at and (
      (action = 'child.merged' and chart_id = child.id)
      or (action = 'guardian.merged' and detail ->> 'into' = person.id::text)))
  and not exists (
    select from events where at >= removed_at and action = 'guardian.added'
      and (chart_id, subject_id, actor_id) = (child.id, person.id, person.id));

-- 2.0.0 counted a family as invited even if its email never went out. It tied the two only by their
-- end date. If such an invitation runs out unused, the family counts as not invited again.
update invitations set awaits_mail = true
where kind = 'family' and not from_import and ended_at is null
  and expires_at in (select expires_at from mails where key like 'secret:%' and sent_at is null);
