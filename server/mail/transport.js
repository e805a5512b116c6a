import { randomUUID } from 'node:crypto';
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import nodemailer from 'nodemailer';

const SMTP_TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 };

function toServer(url, defaults) {
  // Left to itself, nodemailer sends the password in the clear to a server that offers no STARTTLS.
  const { password, searchParams } = new URL(url);
  const requireTLS = Boolean(password) && searchParams.get('requireTLS') !== 'false';
  const options = { url, ...(requireTLS && { requireTLS }), ...SMTP_TIMEOUTS };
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
export function createTransport({ SMTP_URL, MAIL_DIR, from }) {
  const defaults = { from, headers: { 'Auto-Submitted': 'auto-generated' } };
  return MAIL_DIR ? toFolder(MAIL_DIR, defaults) : toServer(SMTP_URL, defaults);
}
