-- Whom a row became, so that a later import finds them even after a correction. Rows that version
-- 2.0.0 imported have neither. A merge leaves them as they are: the import follows `merged_into`.
alter table imported_rows add child_id uuid, add guardian_id uuid;

-- An import brings back no phone number or email address that someone has corrected.
create index audit_events_contact on audit_events (subject_id)
  where action in ('guardian.contact_corrected', 'account.address_corrected', 'account.address_changed');
