-- A thread is a child's with one doctor, or with one clinic's front desk. Its two sides are the
-- family and the practice. The counters keep lists and badges from reading any message.
create table conversations (
  id uuid primary key default gen_random_uuid(),
  child_id uuid not null references children,
  doctor_id uuid references users,
  clinic_id uuid references clinics,
  -- The epoch until the first message, so that empty threads sort last.
  last_message_at timestamptz not null default 'epoch',
  last_seq integer not null default 0,
  family_read_seq integer not null default 0,
  family_unread integer not null default 0,
  practice_read_seq integer not null default 0,
  practice_unread integer not null default 0,
  check ((doctor_id is null) <> (clinic_id is null)),
  unique (child_id, doctor_id),
  unique (child_id, clinic_id)
);
create index conversations_inbox on conversations (coalesce(doctor_id, clinic_id), last_message_at, id);
create index conversations_unread on conversations (coalesce(doctor_id, clinic_id))
  where practice_unread > 0;

create table messages (
  id uuid not null default gen_random_uuid(),
  conversation_id uuid not null references conversations,
  -- The place in its thread, from 1 and without gaps.
  seq integer not null,
  sender_id uuid not null references users,
  from_family boolean not null,
  client_id uuid not null,
  body text not null,
  attachment_key uuid references files,
  written_at timestamptz,
  sent_at timestamptz not null,
  read_at timestamptz,
  primary key (conversation_id, seq),
  constraint messages_once unique (sender_id, client_id),
  check (body <> '' or attachment_key is not null)
);
create index messages_attachment on messages (attachment_key) where attachment_key is not null;
