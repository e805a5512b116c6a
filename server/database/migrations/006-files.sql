create table files (
  key uuid primary key,
  uploader_id uuid not null references users,
  mime text not null,
  size integer not null,
  width integer,
  height integer,
  created_at timestamptz not null,
  was_attached boolean not null default false,
  -- When to remove the file, if nothing holds it by then.
  review_at timestamptz
);
create index files_review on files (review_at) where review_at is not null;

create table file_usage (
  uploader_id uuid primary key references users,
  bytes bigint not null
);

create index children_photo on children (photo_key) where photo_key is not null;
