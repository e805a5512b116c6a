alter table children
  add column medicines text[] not null default '{}',
  -- The language for which the family needs an interpreter.
  add column interpreter_language text;
