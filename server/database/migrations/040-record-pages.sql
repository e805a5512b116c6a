-- A record's pages after the first, which is `file_key`. Null if it has no more.
alter table records add more_file_keys uuid[];
create index records_more_files on records using gin (more_file_keys) with (fastupdate = off)
  where more_file_keys is not null;

-- A search of a doctor's patients asks this of every child whose name fits.
create index appointments_patients on appointments (doctor_id, child_id) where status <> 'cancelled';
