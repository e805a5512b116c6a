-- From 0 for bulk mail to 4 for urgent mail. See PRIORITY in mail/allowance.js.
alter table mails add priority smallint not null default 1;
-- Waiting mail that holds a code and is not urgent is an invitation.
update mails set priority = case when is_urgent then 4 else 0 end
where sealed is not null and (is_urgent or key like 'secret:%');
drop index mails_due;
alter table mails drop is_urgent;
create index mails_due on mails (priority, next_try_at) where sealed is not null;
create index mails_bulk on mails (expires_at) where priority = 0;

-- The last day's connections to the mail server, by which all servers share its allowance.
create table mail_attempts (
  id uuid primary key,
  -- The name of its mail's priority.
  kind text not null,
  outcome text not null check (outcome in ('open', 'accepted', 'refused')),
  -- When it ended. While it is open, when its server last showed that it is alive.
  at timestamptz not null
);
create index mail_attempts_age on mail_attempts (at);

-- Holds one row from a failure of the mail server until it next accepts a mail.
create table mail_outage (
  is_only_row boolean primary key default true check (is_only_row),
  began_at timestamptz not null,
  failed_at timestamptz not null,
  paused_until timestamptz not null,
  pauses integer not null,
  -- The last failure's cause, and the mail server's answer without any address.
  failure jsonb not null
);

-- Made by Invite all, and its mail has not gone out, so nobody knows its code yet.
alter table invitations add awaits_mail boolean not null default false;
create index invitations_awaiting_mail on invitations (id) where awaits_mail;
