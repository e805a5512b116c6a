import { randomUUID } from 'node:crypto';
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import nodemailer from 'nodemailer';
import { MINUTE } from '../../rules/calendar.js';
import { oauthFor } from './oauth.js';

// RFC 5321 gives a server 10 minutes to accept a mail. To hang up sooner would deliver it twice.
const SMTP_TIMEOUTS = {
  connectionTimeout: 30_000,
  greetingTimeout: 30_000,
  socketTimeout: 10 * MINUTE,
};

function toServer(settings, defaults) {
  const url = new URL(settings.SMTP_URL);
  const auth =
    settings.SMTP_OAUTH_TOKEN_URL && oauthFor(decodeURIComponent(url.username), settings);
  // A user in the address would take the place of `auth`.
  if (auth) Object.assign(url, { username: '', password: '' });
  // Left to itself, nodemailer sends its secret in the clear to a server that offers no STARTTLS.
  const requireTLS =
    Boolean(auth || url.password) && url.searchParams.get('requireTLS') !== 'false';
  const options = {
    url: auth ? url.href : settings.SMTP_URL,
    ...(auth && { auth }),
    ...(requireTLS && { requireTLS }),
    ...SMTP_TIMEOUTS,
  };
  const transport = nodemailer.createTransport(options, defaults);
  return message => transport.sendMail(message);
}

// It has a thread of its own, where a blocking write is the cheapest kind.
function toFolder(folder, defaults) {
  const composer = nodemailer.createTransport({ streamTransport: true, buffer: true }, defaults);
  return async message => {
    const { message: bytes } = await composer.sendMail(message);
    const file = path.join(folder, `${Date.now()}-${randomUUID()}`);
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    // Whoever watches the folder sees only whole mails.
    writeFileSync(`${file}.part`, bytes, { mode: 0o600 });
    renameSync(`${file}.part`, `${file}.eml`);
  };
}

// Gives `await send(message)`.
export function createTransport({ MAIL_DIR, MAIL_REPLY_TO: replyTo, from, ...settings }) {
  const defaults = { from, replyTo, headers: { 'Auto-Submitted': 'auto-generated' } };
  return MAIL_DIR ? toFolder(MAIL_DIR, defaults) : toServer(settings, defaults);
}
