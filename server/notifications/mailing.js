import { randomUUID } from 'node:crypto';
import { memoized } from '../../rules/memoized.js';
import { formatPhone } from '../../rules/phone.js';
import { msg } from '../../rules/text.js';
import { HOW_TO_CANCEL } from '../appointments/calendar-file.js';
import { translate, translateAll } from '../http/language.js';
import { KINDS } from './kinds/index.js';
import { recipientsOf, takesMail } from './recipients.js';

const paragraph = lines => lines.filter(Boolean).join('\n');

// Formatting a number costs as much as the rest of a mail's words, and a practice has few.
const formatClinicPhone = memoized(formatPhone);

const CONFIRMATIONS = [
  KINDS.booked,
  KINDS.reminder,
  KINDS.moved,
  KINDS.handed_over,
  KINDS.restored,
];

// Links start with the setting, never with a request's Host, which its sender chooses.
export const linkTo = ({ PUBLIC_URL }, path) => PUBLIC_URL && PUBLIC_URL + path;

export function composeMail(settings, kind, facts, named, language) {
  const { mail, path } = kind;
  const link = linkTo(settings, path(facts));
  const paragraphs = [
    [mail.opening(facts)],
    mail.details?.(facts, named) ?? [],
    [
      link ? msg('Open it in the app: {{link}}', { link }) : msg('The details are in the app.'),
      !named && msg('If this is not meant for you, please tell the clinic.'),
    ],
    [CONFIRMATIONS.includes(kind) && HOW_TO_CANCEL],
    [facts.clinicName, formatClinicPhone(facts.clinicPhone)],
  ];
  const text = translateAll(language, paragraphs).map(paragraph).filter(Boolean).join('\n\n');
  return { subject: translate(language, mail.subject(facts)), text: `${text}\n` };
}

// Queues the mail of `news`, which is `notify`'s argument. Gives its key, or null if none is due.
export async function mailPerson({ mail, settings }, trx, person, news) {
  const { kind: name, facts, mailOptions, expiresAt, ...ids } = news;
  const kind = KINDS[name];
  if (!mail.available || !kind.mail || !takesMail(person, kind)) return null;
  // An address that is not confirmed may be a stranger's, so its mail names no person.
  const named = Boolean(person.emailProvenAt) && !news.nameless;
  const message = {
    key: randomUUID(),
    to: person.email,
    userId: person.id,
    namesPeople: named,
    expiresAt,
    delayMs: kind.mail.delayMs,
    isUrgent: kind.mail.isUrgent,
    ...composeMail(settings, kind, { ...ids, ...facts }, named, person.language),
    ...mailOptions?.(person, named),
  };
  await mail.queue(trx, message);
  return message.key;
}

// For news that needs no notice in the app.
export async function mailOnly(context, trx, news) {
  if (!context.mail.available) return;
  const people = await recipientsOf(trx, news.to);
  await Promise.all(people.map(person => mailPerson(context, trx, person, news)));
}
