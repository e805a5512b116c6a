import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { startMailbox } from '../server/testing/mailbox.js';
import { needsOpenssl, newCertificate } from './support/certificate.js';
import { closeAfter, storageOn } from './support/databases.js';
import { startProcess } from './support/server-process.js';
import { until } from './support/until.js';

const email = 'pat@example.org';
const LOGIN = { username: 'desk@clinic', password: 'p/w:1' };

const STARTTLS = { disabledCommands: [] };
const PLAIN = { disabledCommands: ['STARTTLS'] };

// `encrypted` is how the password arrives. A row with a `failure` must not give it away at all.
const CASES = {
  'smtp:// turns to TLS before the password': { smtp: STARTTLS, encrypted: true },
  'smtps:// is TLS from the start': {
    smtp: { ...STARTTLS, secure: true },
    scheme: 'smtps',
    encrypted: true,
  },
  'a server with no TLS is not told the password': { smtp: PLAIN, failure: 'ETLS' },
  'nor is one with an unknown certificate': { smtp: STARTTLS, trusted: false, failure: 'ESOCKET' },
  'TLS can be waived in the address': { smtp: PLAIN, query: '?requireTLS=false', encrypted: false },
};

test("the mail server's password", needsOpenssl, async t => {
  const { variables } = await storageOn(t, 'the embedded database');
  const { keyPath, certificatePath } = newCertificate(variables.DATA_DIR);
  const tls = { key: await readFile(keyPath), cert: await readFile(certificatePath) };

  for (const [title, row] of Object.entries(CASES)) {
    const { smtp, scheme = 'smtp', query = '', trusted = true, encrypted, failure } = row;
    await t.test(title, async t => {
      const heard = [];
      const mailbox = await startMailbox({
        ...tls,
        ...smtp,
        allowInsecureAuth: true,
        onAuth({ username, password }, { secure }, done) {
          heard.push({ username, password, encrypted: secure });
          done(null, { user: username });
        },
      });
      closeAfter(t, mailbox.stop);
      const { host } = new URL(mailbox.variables.SMTP_URL);
      const server = await startProcess({
        ...variables,
        SMTP_URL: `${scheme}://desk%40clinic:p%2Fw%3A1@${host}${query}`,
        ...(trusted && { NODE_EXTRA_CA_CERTS: certificatePath }),
      });
      closeAfter(t, server.stop);

      await server.as().ok.post('/auth/otp/request', { email });
      if (failure) {
        const { err } = await until('the failure is logged', () =>
          server.logLines().find(({ msg }) => msg === 'mail not sent'),
        );
        assert.deepEqual([err.code, heard, mailbox.mails], [failure, [], []]);
      } else {
        await mailbox.nextCode(email);
        assert.deepEqual(heard[0], { ...LOGIN, encrypted });
      }
    });
  }
});
