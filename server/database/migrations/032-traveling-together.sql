alter table appointments
  -- The same for the visits that were checked in together, so that they are told to come in once.
  add check_in_key uuid,
  -- A booked visit that was checked in with a sibling joins its queue by itself at this time.
  add joins_at timestamptz;

create index appointments_check_in_key on appointments (check_in_key) where check_in_key is not null;
create index appointments_joining on appointments (joins_at) where joins_at is not null;
