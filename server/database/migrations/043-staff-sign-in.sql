alter table users
  -- Encrypted. It counts only from `authenticator_added_at`, when a first code has confirmed it.
  add authenticator_secret text,
  add authenticator_added_at timestamptz,
  -- The 30-second step of the last code that was used. No code of that step or before works again.
  add authenticator_step integer,
  -- Wrong codes since the last right one, and when the last of them came.
  add authenticator_wrong_tries integer not null default 0,
  add authenticator_tried_at timestamptz,
  add authenticator_offered boolean not null default false;

-- Set while a member of staff works in a browser, and moved on by their input.
alter table sessions add idle_ends_at timestamptz;
create index sessions_idle on sessions (idle_ends_at) where idle_ends_at is not null;
