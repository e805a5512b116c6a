-- Somebody is waiting for it, so it goes ahead of all other mail.
alter table mails add is_urgent boolean not null default false;
drop index mails_due;
create index mails_due on mails (is_urgent, next_try_at) where sealed is not null;
