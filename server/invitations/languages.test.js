import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sql } from 'kysely';
import { msg } from '../../rules/text.js';
import { readPractice } from '../clinics/practice.js';
import { LANGUAGES, translate } from '../http/language.js';
import { addStaff, newAddress } from '../testing/guardians.js';
import { addImportedFamilies } from '../testing/imported-families.js';
import { startPracticeWithMail } from '../testing/practice-with-mail.js';

const { practice, mailbox } = await startPracticeWithMail();
const { desk, admin, register, writeNote, approve } = await addStaff(practice, mailbox);

const INVITED = msg('You are invited to follow a child at {{practice}}', {
  practice: (await readPractice(practice.context.db)).name,
});

const languagesOf = ({ wordings }) => wordings.map(({ language }) => language);

async function assertMailedIn(languages, email, subject = INVITED) {
  const subjects = languages.map(language => translate(language, subject));
  assert.equal((await mailbox.next(email)).subject, subjects.join(' / '));
}

test('a family is invited in every language until the desk has set its own', async () => {
  const family = await register();
  const invite = () => desk.ok.post('/invitations', { guardianId: family.id });
  assert.deepEqual(languagesOf(await invite()), LANGUAGES);
  await assertMailedIn(LANGUAGES, family.email);

  await desk.ok.put(`/guardians/${family.id}/contact`, { language: 'es' });
  const invitation = await invite();
  assert.deepEqual(languagesOf(invitation), ['es']);
  assert.match(invitation.wordings[0].slip, /15 mar 2027/);
  await assertMailedIn(['es'], family.email);
});

test('an imported family gets its invitation, and word of its approval, in its language', async () => {
  const [family] = await addImportedFamilies(practice, 1, { language: 'es' });
  await writeNote(family.child);
  await desk.ok.post('/imports/invitations');
  await assertMailedIn(['es'], family.email);
  await approve({ approvalId: (await admin.ok.get('/approvals')).items[0].id });
  await assertMailedIn(['es'], family.email, msg('Your invitation is ready'));
});

test("each printed slip is in its family's language, after a lost reply too", async () => {
  await addImportedFamilies(practice, 1, { fullName: 'Ana Ruiz', email: null, language: 'es' });
  await addImportedFamilies(practice, 1, { email: null });
  const clientId = randomUUID();
  const print = () => desk.ok.post('/imports/invitations/printed', { clientId });
  for (const { items } of [await print(), await print()]) {
    assert.deepEqual(items.map(languagesOf), [['es'], LANGUAGES]);
    assert.match(items[0].wordings[0].title, /Ana Ruiz/);
  }
});

test("a second guardian is not given the first one's language, and the reply reveals no account", async () => {
  const mother = await practice.addFamily({ language: 'en' });
  const father = await practice.addGuardian({
    language: 'es',
    emailProvenAt: new Date(Date.now()),
  });
  for (const [email, languages] of [
    [newAddress(), LANGUAGES],
    [father.email, ['es']],
  ]) {
    const invitation = await mother.ok.post('/invitations', { childIds: [mother.child.id], email });
    assert.deepEqual(languagesOf(invitation), LANGUAGES);
    await assertMailedIn(languages, email);
  }
});

test('a request is stored as facts, and worded for each admin who reads it', async () => {
  const { child, ...mother } = await practice.addFamily();
  const father = await practice.addSecondGuardian(child);
  await mother.ok.delete(`/children/${child.id}/guardians/${father.id}`);
  const { approvalId } = await desk.ok.post('/invitations', { childIds: [child.id] });
  const stored = sql`select summary from approvals where id = ${approvalId}`;
  assert.equal((await stored.execute(practice.context.db)).rows[0].summary, null);
  const summary = async () =>
    (await admin.ok.get('/approvals')).items.find(({ id }) => id === approvalId).summary;
  assert.match(await summary(), /Robin Rivera.*Mar 1, 2027/);
  await admin.ok.patch('/account', { language: 'es' });
  assert.match(await summary(), /1 mar 2027/);
});

test('a parent with no name is "Family of" the child in the language of the family that reads it', async () => {
  await addImportedFamilies(practice, 1, {
    fullName: 'Family of M. R.',
    email: null,
    language: 'es',
  });
  const { items } = await desk.ok.post('/imports/invitations/printed', {});
  assert.equal(items[0].wordings[0].title, 'Invitación para Familia de M. R.');

  const mother = await practice.addFamily({ language: 'es' });
  await practice.addSecondGuardian(mother.child, { fullName: 'Family of M. R.' });
  const access = await mother.ok.get(`/children/${mother.child.id}/guardians`);
  assert.equal(access.items[1].fullName, 'Familia de M. R.');
});
