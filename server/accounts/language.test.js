import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { translate } from '../http/language.js';
import { forbidden, signedOut } from '../http/refusal.js';
import * as mails from '../notifications/kinds/account-mails.js';
import { assertRefused, clientFor } from '../testing/client.js';
import { PASSWORD } from '../testing/people.js';
import { startPracticeWithMail } from '../testing/practice-with-mail.js';

const { practice, mailbox } = await startPracticeWithMail();

const askingFor = (languages, token) =>
  clientFor(practice.url, token, { 'accept-language': languages });
const newAddress = () => `${randomUUID()}@example.org`;

const signUp = (languages, fields) =>
  askingFor(languages).post('/auth/signup', {
    fullName: 'Ana Ruiz',
    email: newAddress(),
    password: PASSWORD,
    ...fields,
  });

async function assertNextMail(to, language, [subject, opening]) {
  const mail = await mailbox.next(to);
  assert.equal(mail.subject, translate(language, subject));
  assert.ok(mail.text.startsWith(translate(language, opening)), mail.text);
  return mail;
}

test('a new account takes the language that it names, or else the best one that it accepts', async () => {
  for (const [header, language, expected] of [
    ['en-US', 'es', 'es'],
    ['es', 'en', 'en'],
    ['es-MX', undefined, 'es'],
    ['fr, en;q=0.5, es-419;q=0.8', undefined, 'es'],
    ['fr', undefined, 'en'],
    [';;q=', undefined, 'en'],
  ]) {
    assert.equal((await signUp(header, { language })).body.user.language, expected, header);
  }
  const { fields } = assertRefused(await signUp('es', { language: 'xx' }), 400, 'invalid');
  assert.deepEqual(Object.keys(fields), ['language']);
});

test("a refusal is in the header's language before sign-in, and in the account's after", async () => {
  const before = assertRefused(await askingFor('es').get('/account'), 401, 'unauthorized');
  assert.equal(before.message, translate('es', signedOut().text));

  const { token, user } = (await signUp('en')).body;
  for (const [language, header] of [
    ['es', 'en'],
    ['en', 'es'],
  ]) {
    const family = askingFor(header, token);
    assert.equal((await family.ok.patch('/account', { language })).language, language);
    const { message } = assertRefused(await family.get('/admin/users'), 403, 'forbidden');
    assert.equal(message, translate(language, forbidden().text));
    const again = await askingFor(header).ok.post('/auth/login', {
      email: user.email,
      password: PASSWORD,
    });
    assert.equal(again.user.language, language);
  }
});

test('the desk sets the language of a family that has no account', async () => {
  const desk = await practice.addDesk();
  const { id, language } = await desk.ok.post('/guardians', {
    fullName: 'Luz Vega',
    phone: '212-555-0142',
    language: 'es',
  });
  assert.equal(language, 'es');
  const correct = fields => desk.ok.put(`/guardians/${id}/contact`, fields);
  assert.equal((await correct({ fullName: 'Luz M. Vega' })).language, 'es');
  assert.equal((await correct({ language: 'en' })).language, 'en');
});

test("a sign-in code is mailed in the account's language, or else in the request's", async () => {
  for (const [{ email }, header, expected] of [
    [await practice.addFamily({ language: 'es' }), 'en', 'es'],
    [await practice.addFamily({ language: 'en' }), 'es', 'en'],
    [await practice.addFamily({ language: null }), 'es', 'es'],
    [{ email: newAddress() }, 'es', 'es'],
  ]) {
    await askingFor(header).ok.post('/auth/otp/request', { email });
    await assertNextMail(email, expected, mails.signInCodeMail());
  }
});

test('so is every other mail about an account', async () => {
  for (const [language, header] of [
    ['es', 'en'],
    [null, 'es'],
  ]) {
    const { email, token } = await practice.addFamily({ language });
    const family = askingFor(header, token).ok;
    const [moved, proof] = [newAddress(), { currentPassword: 'a new password' }];

    await family.post('/account/password', {
      currentPassword: PASSWORD,
      newPassword: 'a new password',
    });
    await assertNextMail(email, 'es', mails.passwordChangedMail);
    await family.post('/account/email/request', { email: moved, ...proof });
    const { text } = await assertNextMail(moved, 'es', mails.addressCodeMail());
    await family.post('/account/email/verify', { email: moved, code: /\d{6}/.exec(text)[0] });
    await assertNextMail(email, 'es', mails.addressChangedMail);
    await family.delete('/account', proof);
    await assertNextMail(moved, 'es', mails.accountDeletedMail);
  }
});
