import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { takerOf } from './arrivals.js';

// A real SMTP server on loopback. Pass its `variables` to startPractice.
export async function startMailbox(smtpOptions) {
  const mails = [];
  const arrivals = new EventEmitter().setMaxListeners(0);
  let server;

  async function listen(port) {
    server = new SMTPServer({
      disabledCommands: ['STARTTLS', 'AUTH'],
      disableReverseLookup: true,
      closeTimeout: 100,
      async onData(stream, { envelope }, done) {
        const { subject, text, from, replyTo, messageId, attachments } = await simpleParser(stream);
        const to = envelope.rcptTo.map(({ address }) => address).join();
        mails.push({
          to,
          from: from.text,
          replyTo: replyTo?.text,
          subject,
          text,
          messageId,
          attachments,
        });
        arrivals.emit('mail');
        done();
      },
      ...smtpOptions,
    });
    server.on('error', () => {});
    await once(server.listen(port, '127.0.0.1'), 'listening');
    return server.server.address().port;
  }

  const take = takerOf(mails, arrivals, 'mail');
  const next = (to, fits = () => true) =>
    take(
      mail => mail.to === to && fits(mail),
      () => `No mail for ${to}`,
    );

  const codeIn = mail => /\b\d{6}\b/.exec(mail.text)?.[0];
  const port = await listen(0);
  return {
    variables: {
      SMTP_URL: `smtp://127.0.0.1:${port}`,
      MAIL_FROM: 'clinic@example.org',
      MAIL_PER_MINUTE: '100000',
      MAIL_PER_DAY: '100000',
    },
    mails,
    next,
    nextCode: async to => codeIn(await next(to, codeIn)),
    stop: () => new Promise(resolve => server.close(resolve)),
    resume: () => listen(port),
  };
}

export const otherThan = code => (code === '111111' ? '222222' : '111111');
