import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const PATIENCE_MS = 20_000;

// A real SMTP server on loopback. Pass its `variables` to startPractice.
export async function startMailbox(smtpOptions) {
  const mails = [];
  const taken = new Set();
  const arrivals = new EventEmitter().setMaxListeners(0);
  let server;

  async function listen(port) {
    server = new SMTPServer({
      disabledCommands: ['STARTTLS', 'AUTH'],
      disableReverseLookup: true,
      closeTimeout: 100,
      async onData(stream, { envelope }, done) {
        const { subject, text, from, messageId, attachments } = await simpleParser(stream);
        const to = envelope.rcptTo.map(({ address }) => address).join();
        mails.push({ to, from: from.text, subject, text, messageId, attachments });
        arrivals.emit('mail');
        done();
      },
      ...smtpOptions,
    });
    server.on('error', () => {});
    await once(server.listen(port, '127.0.0.1'), 'listening');
    return server.server.address().port;
  }

  // The first mail to this address, past or future, that fits and that no earlier call took.
  async function next(to, fits = () => true) {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    for (;;) {
      const mail = mails.find(seen => !taken.has(seen) && seen.to === to && fits(seen));
      if (mail) {
        taken.add(mail);
        return mail;
      }
      await once(arrivals, 'mail', { signal }).catch(() => assert.fail(`No mail for ${to}`));
    }
  }

  const codeIn = mail => /\b\d{6}\b/.exec(mail.text)?.[0];
  const port = await listen(0);
  return {
    variables: { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'clinic@example.org' },
    mails,
    next,
    nextCode: async to => codeIn(await next(to, codeIn)),
    stop: () => new Promise(resolve => server.close(resolve)),
    resume: () => listen(port),
  };
}
