-- Each of a family's messages waits until the practice answers it, passes it on or marks it done.
-- A thread's `waiting_since` is that of its longest-waiting message.
alter table messages
  add waiting_since timestamptz,
  -- Set by the thread's latest Done, which can be taken back.
  add is_done boolean not null default false,
  -- On a message that was passed on: where its copy went.
  add passed_to_doctor_id uuid references users,
  add passed_to_clinic_id uuid references clinics,
  -- On the copy: who passed it on.
  add passed_by uuid references users;

update messages m set waiting_since = m.sent_at, is_done = c.is_done
from conversations c
where c.id = m.conversation_id and m.from_family and m.sent_at >= c.waiting_since;

create index messages_waiting on messages (conversation_id, seq) where waiting_since is not null;

-- A merge numbers the messages anew. An `upToSeq` this low may have been read before it.
alter table conversations add renumbered_up_to integer not null default 0;

-- The covers under way, as last announced. Access never reads this: it goes by the clock.
create table announced_covers (
  doctor_id uuid not null references users,
  cover_id uuid not null references users,
  primary key (doctor_id, cover_id)
);
-- So that a cover under way is not announced again. The first start removes those that are not.
insert into announced_covers
select distinct doctor_id, cover_doctor_id from blocked_dates where cover_doctor_id is not null;

create index blocked_dates_covered on blocked_dates (date) where cover_doctor_id is not null;

create index records_weight on records (child_id, occurred_on, seq)
  where vitals ->> 'weightKg' is not null;
