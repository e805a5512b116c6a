-- Null until the person, their device or the desk has said which language they read.
alter table users add column language text;
