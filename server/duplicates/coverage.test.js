// These fail for a new table or column until someone has decided what a merge does with it.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { startPractice } from '../testing/practice.js';

const practice = await startPractice();
after(practice.stop);

const namesFrom = async query =>
  (await query.execute(practice.context.db)).rows.map(({ name }) => name);

const columnsOf = table =>
  namesFrom(sql`select column_name as name from information_schema.columns
    where table_schema = 'public' and table_name = ${table}`);

// By a foreign key, or only by the column's name.
const referencesTo = (table, usualNames) =>
  namesFrom(sql`
    select conrelid::regclass || '.' || attname as name
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where confrelid = ${table}::regclass
    union select table_name || '.' || column_name from information_schema.columns
    where table_schema = 'public' and column_name = any(${usualNames})`);

function assertAllDecided(found, decisions) {
  const decided = Object.values(decisions).flatMap(names => names.split(/\s+/));
  assert.deepEqual(
    found.filter(name => !decided.includes(name)),
    [],
  );
}

test('a merge of children knows everything that names a child', async () => {
  assertAllDecided(await referencesTo('children', ['child_id', 'child_ids']), {
    carried: `appointments.child_id conversations.child_id records.child_id guardianships.child_id
      removals.child_id notices.child_id paperwork.child_id list_changes.child_id
      follow_ups.child_id distinct_children.child_id distinct_children.other_id
      children.merged_into`,
    readThroughMergedInto: 'audit_events.child_id imported_rows.child_id',
    ended: 'invitations.child_ids',
  });
  assertAllDecided(await columnsOf('children'), {
    joined: `allergies no_known_allergies medicines blood_group interpreter_language photo_key
      primary_doctor_id sex chart_number import_id former_ids guardian_id`,
    ofTheEntryThatStays: `id full_name search_name date_of_birth client_id created_at deleted_at
      merged_into uninvited first_guardian_id`,
  });
});

test('a merge of families knows everything that names a user', async () => {
  assertAllDecided(await referencesTo('users', ['user_id', 'guardian_id', 'actor_id']), {
    carried: `children.guardian_id guardianships.guardian_id removals.guardian_id notices.user_id
      paperwork.guardian_id invitations.invitee_id follow_links.made_by`,
    ended: `invitations.guardian_id sessions.user_id devices.user_id codes.user_id mails.user_id
      read_marks.guardian_id`,
    history: `audit_events.actor_id appointments.booked_by appointments.cancelled_by
      messages.sender_id records.author_id list_changes.author_id files.uploader_id
      file_usage.uploader_id guardianships.added_by invitations.invited_by users.merged_into
      imported_rows.guardian_id`,
    neverAFamily: `appointments.doctor_id availability.doctor_id blocked_dates.doctor_id
      blocked_dates.cover_doctor_id children.primary_doctor_id conversations.doctor_id
      follow_ups.doctor_id approvals.requested_by approvals.approved_by guardianships.approved_by
      messages.passed_to_doctor_id messages.passed_by announced_covers.doctor_id
      announced_covers.cover_id reply_times.doctor_id`,
  });
  const columns = (await columnsOf('users')).filter(name => !name.startsWith('authenticator_'));
  assertAllDecided(columns, {
    joined: 'phone second_phone other_phones home_address language email imported',
    ofTheEntryThatStays: `id role full_name search_name email_proven_at email_correction
      notifications password_hash must_change_password wrong_answers kept_by_desk active created_at
      deleted_at merged_into`,
    neverAFamily: 'clinic_id specialty consult_types',
  });
});
