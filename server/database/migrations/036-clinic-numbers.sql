-- The range of times that a family was given when it checked in.
create table check_in_forecasts (
  appointment_id uuid primary key references appointments on delete cascade,
  checked_in_at timestamptz not null,
  earliest_at timestamptz,
  latest_at timestamptz
);

-- One row for each time that the practice answered a waiting family. `conversation_id` is no
-- foreign key, because a merge deletes conversations and their replies still count.
create table reply_times (
  conversation_id uuid not null,
  asked_at timestamptz not null,
  replied_at timestamptz not null,
  clinic_id uuid not null references clinics,
  -- Null for a reply from the front desk.
  doctor_id uuid references users,
  primary key (conversation_id, asked_at)
);
create index reply_times_clinic on reply_times (clinic_id, replied_at);

-- Earlier replies: each ends a run of the family's messages, and answers the first of them.
insert into reply_times (conversation_id, asked_at, replied_at, clinic_id, doctor_id)
select c.id, asked_at, replied_at, coalesce(c.clinic_id, sender.clinic_id),
  case when c.doctor_id is not null then sender.id end
from (
  select conversation_id, min(sent_at) filter (where from_family) as asked_at,
    max(sent_at) as replied_at, (array_agg(sender_id) filter (where not from_family))[1] as sender_id
  from (
    select conversation_id, sent_at, sender_id, from_family,
      count(*) filter (where not from_family) over (partition by conversation_id order by seq desc) as run
    from messages
  ) numbered
  group by conversation_id, run
) runs
join conversations c on c.id = runs.conversation_id
join users sender on sender.id = runs.sender_id
where asked_at is not null and coalesce(c.clinic_id, sender.clinic_id) is not null
on conflict do nothing;
