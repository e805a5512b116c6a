-- Pairs of children, and pairs of families, that may be one. `id` is the earlier entry.
create table possible_duplicates (
  kind text not null check (kind in ('children', 'families')),
  id uuid not null,
  other_id uuid not null,
  -- When the later entry was made.
  since timestamptz not null,
  is_dismissed boolean not null default false,
  primary key (id, other_id)
);
create index possible_duplicates_other on possible_duplicates (other_id);
create index possible_duplicates_listed on possible_duplicates (kind, since) where not is_dismissed;

-- The children and families that are new or changed since that list was last read. Only these are
-- compared with the rest, so reading it does not grow with the register.
create table uncompared_entries (id uuid not null);
insert into uncompared_entries
select id from children where deleted_at is null
union all select id from users where role = 'guardian' and deleted_at is null;

create function note_uncompared_entry() returns trigger language plpgsql as $$
begin
  insert into uncompared_entries values (new.id);
  return null;
end $$;

create trigger compare_again
  after insert or update of search_name, date_of_birth, sex, guardian_id, deleted_at on children
  for each row execute function note_uncompared_entry();
create trigger compare_again
  after insert or update of search_name, phone, second_phone, deleted_at on users
  for each row when (new.role = 'guardian') execute function note_uncompared_entry();
