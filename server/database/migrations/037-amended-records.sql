alter table records
  -- When its doctor last changed what it says.
  add amended_at timestamptz,
  -- Set on the withdrawn copy that keeps an entry's earlier version.
  add version_of uuid;
create index records_versions on records (version_of) where version_of is not null;
