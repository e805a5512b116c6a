-- How far each guardian has read. A guardian without a row stands at `family_read_seq`, which is
-- the furthest that any of them has read. Their unread messages are counted from there.
create table read_marks (
  conversation_id uuid not null references conversations on delete cascade,
  guardian_id uuid not null references users on delete cascade,
  seq integer not null,
  primary key (conversation_id, guardian_id)
);

alter table conversations
  drop family_unread,
  -- When the family's first unanswered message came. Null while the last word is the practice's.
  add waiting_since timestamptz,
  -- The practice has said that those messages need no reply.
  add is_done boolean not null default false;

update conversations c
set waiting_since = (
  select sent_at from messages
  where conversation_id = c.id and seq = 1 + coalesce(
    (select max(seq) from messages where conversation_id = c.id and not from_family), 0));

create index conversations_need_reply
  on conversations (coalesce(doctor_id, clinic_id), waiting_since, id)
  where waiting_since is not null and not is_done;

alter table messages add attachment_name text;

alter table clinics
  add after_hours_phone text,
  add after_hours_note text,
  add emergency_number text;
