-- A row for each visit that a link lets someone follow without an account.
create table follow_links (
  token_hash text not null,
  appointment_id uuid not null references appointments on delete cascade,
  made_by uuid not null references users on delete cascade,
  -- The visit's day when the link was made. The link does not follow it to another.
  date date not null,
  primary key (token_hash, appointment_id)
);
create index follow_links_appointment on follow_links (appointment_id);
create index follow_links_date on follow_links (date);
