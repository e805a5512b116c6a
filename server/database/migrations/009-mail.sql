create table mails (
  key text primary key,
  -- Encrypted, and erased once the mail is sent or given up. The row stays to keep its key taken.
  sealed text,
  -- The key of a mail that must go first.
  follows text,
  tries integer not null default 0,
  next_try_at timestamptz not null,
  expires_at timestamptz not null,
  sent_at timestamptz
);
create index mails_due on mails (next_try_at) where sealed is not null;
create index mails_age on mails (expires_at);
