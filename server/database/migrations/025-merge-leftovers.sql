-- The numbers of merged entries for which `phone` and `second_phone` had no room.
alter table users add other_phones text[] not null default '{}';

-- The threads that a merge of children joined into this one. An app may still know them by these ids.
alter table conversations add former_ids uuid[];
create index conversations_former on conversations using gin (former_ids)
  where former_ids is not null;

alter table children
  -- The entries that were merged into this one. An app moves its drafts over by them.
  add former_ids uuid[],
  -- The family that the child was first entered under, if `guardian_id` has changed since.
  add first_guardian_id uuid;
update children set former_ids = merged.ids
from (select merged_into, array_agg(id) as ids from children group by merged_into) merged
where merged.merged_into = children.id;
