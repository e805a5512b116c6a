alter table appointments
  -- For siblings booked in one step: the first of those visits, which holds their `client_id`.
  add booked_with uuid,
  -- The photos that the family added to the reason, as keys of `files`.
  add photo_keys uuid[] not null default '{}';
create index appointments_booked_with on appointments (booked_with) where booked_with is not null;
create index appointments_photos on appointments using gin (photo_keys) where photo_keys <> '{}';
