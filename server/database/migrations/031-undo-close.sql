-- The status that a visit had when the desk closed it on a later day, so that this can be undone.
alter table appointments add column unfinished_status text;
