alter table users
  -- A family in the desk's register that has never signed in. Its address is only a contact detail.
  add kept_by_desk boolean not null generated always as (
    role = 'guardian' and password_hash is null and email_proven_at is null
  ) stored,
  -- It came from a spreadsheet, and gets no mail until the desk invites it.
  add imported boolean not null default false,
  -- Wrong names and birth dates at a first sign-in by code.
  add wrong_answers smallint not null default 0,
  add must_change_password boolean not null default false;

drop index users_email;
create unique index users_email on users (email) where deleted_at is null and not kept_by_desk;
create index users_contact on users (email) where kept_by_desk;
create index users_imported on users (id) where imported;

-- The desk could put its own mailbox on an account with a password. That address opens nothing
-- until the account confirms it from inside.
update users set wrong_answers = 5
where password_hash is not null and email_proven_at is null
  and id in (select subject_id from audit_events where action = 'account.address_corrected');

-- An admin could set a family's password. With the address unconfirmed, a password that the family
-- has not replaced since ends at its next sign-in by code.
update users set email_proven_at = null
where role = 'guardian' and password_hash is not null and id in (
  select subject_id from audit_events
  where action in ('user.added', 'account.password_changed', 'account.password_reset',
    'account.taken_over') or (action = 'user.changed' and detail ->> 'passwordReset' = 'true')
  group by subject_id
  having (array_agg(action order by id desc))[1] like 'user.%');

-- A token now holds a secret of which only this hash is stored. Earlier tokens could be made from
-- any backup, so they end.
delete from sessions;
alter table sessions add secret_digest text not null;

alter table children
  add merged_into uuid references children,
  -- A spreadsheet put it under a family on the app, which the desk has yet to invite to it.
  add uninvited boolean not null default false;
create index children_uninvited on children (guardian_id) where uninvited;
create index children_merged on children (merged_into) where merged_into is not null;
create index children_birth on children (date_of_birth);

-- Pairs that look like one child, which the desk says are two.
create table distinct_children (
  child_id uuid not null references children,
  other_id uuid not null references children,
  primary key (child_id, other_id)
);

-- What the desk has asked of an admin.
create table approvals (
  id uuid primary key,
  kind text not null,
  -- The ids that it is about.
  details jsonb not null,
  summary text not null,
  -- A hash of who was involved when it was asked. If that has changed, it must be asked again.
  basis text,
  requested_by uuid references users,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  approved_by uuid references users,
  -- When it was approved, declined or withdrawn.
  closed_at timestamptz
);
create index approvals_open on approvals (created_at, id) where closed_at is null;

-- It offers either some children, or the whole place of one guardian.
create table invitations (
  id uuid primary key default gen_random_uuid(),
  child_ids uuid[],
  guardian_id uuid references users,
  email text,
  -- An account that finds it without an address or a code.
  invitee_id uuid references users,
  -- Both are null for the address given at registration, which stands until it is used.
  code_digest text unique,
  expires_at timestamptz,
  invited_by uuid references users,
  by_desk boolean not null,
  approval_id uuid references approvals,
  wrong_answers smallint not null default 0,
  created_at timestamptz not null,
  ended_at timestamptz,
  check ((child_ids is null) <> (guardian_id is null))
);
create index invitations_email on invitations (email) where ended_at is null;
create index invitations_invitee on invitations (invitee_id) where ended_at is null;
create index invitations_guardian on invitations (guardian_id) where ended_at is null;
create index invitations_children on invitations using gin (child_ids) where ended_at is null;
create index invitations_approval on invitations (approval_id) where approval_id is not null;

insert into invitations (guardian_id, email, by_desk, created_at)
select id, email, true, created_at from users
where kept_by_desk and email is not null and deleted_at is null;
