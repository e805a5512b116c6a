-- Its doctor went home, or on to another site, while the family waited.
alter table appointments add doctor_left boolean not null default false;
