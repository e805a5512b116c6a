import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isUnknownRecipient } from './bounces.js';

const refusal = (response, command = 'RCPT TO') => ({
  command,
  response,
  responseCode: Number(response.slice(0, 3)),
});

test('a recipient that is not there is given up, however the server words it', () => {
  for (const response of [
    '550 No such user here',
    '550 Unrouteable address',
    '550 Requested action not taken: mailbox unavailable',
    '550 5.1.1 <sender@example.org>: Recipient address rejected: User unknown in relay recipient table',
    '550-5.1.1 The email account that you tried to reach does not exist.',
    '550 5.1.10 RESOLVER.ADR.RecipientNotFound',
    '556 5.1.10 Domain does not accept mail',
    '550 5.4.1 Recipient address rejected: Access denied.',
  ]) {
    assert.equal(isUnknownRecipient(refusal(response)), true, response);
  }
});

test("a fault in the practice's own setup, or a passing one, waits", () => {
  for (const error of [
    refusal('550 5.1.1 No such user', 'MAIL FROM'),
    refusal('550 5.1.1 <clinic@example.org>: Sender address rejected: User unknown'),
    refusal('550 5.1.8 Domain not found'),
    refusal('550 Sender verify failed'),
    refusal('550 5.4.1 Relay Access Denied'),
    refusal('550 5.4.1 No answer from host'),
    refusal('550 relay not permitted'),
    refusal('550 Relaying denied: unknown host'),
    refusal('554 5.7.1 Client host rejected'),
    refusal('450 4.1.1 User unknown'),
    refusal('535 5.7.8 Wrong password', 'AUTH PLAIN'),
    { code: 'ECONNECTION', command: 'CONN' },
  ]) {
    assert.equal(isUnknownRecipient(error), false, error.response);
  }
});
