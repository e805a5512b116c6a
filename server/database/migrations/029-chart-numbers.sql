alter table children
  -- The child's number in the practice's own records. It comes from an import.
  add chart_number text,
  -- Shared by the children whom one file added. Under different names they are not doubles.
  add import_id uuid,
  -- A list may not give it. The family is then asked.
  alter sex drop not null;

-- Compared without letter case, and without the leading zeros that spreadsheets drop.
create index children_chart on children (ltrim(upper(chart_number), '0'))
  where chart_number is not null;
