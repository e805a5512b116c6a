import { invitationMailListeners } from '../invitation-mail.js';
import { accessListeners } from './access.js';
import { accountMailListeners } from './account-mails.js';
import { accountListeners } from './accounts.js';
import { appointmentListeners } from './appointments.js';
import { childListeners } from './children.js';
import { coverListeners } from './cover.js';
import { followUpListeners } from './follow-ups.js';
import { importListeners } from './imports.js';
import { messageListeners } from './messages.js';
import { queueListeners } from './queue.js';
import { recordListeners } from './records.js';
import { scheduleListeners } from './schedule.js';

const tables = [
  accessListeners,
  accountListeners,
  appointmentListeners,
  childListeners,
  coverListeners,
  followUpListeners,
  importListeners,
  invitationMailListeners,
  messageListeners,
  queueListeners,
  recordListeners,
  scheduleListeners,
  accountMailListeners,
];

// For each event's name, its listeners. Each is `(context, trx, event) => …`.
export const listeners = {};
for (const [name, listener] of tables.flatMap(Object.entries)) {
  listeners[name] = [...(listeners[name] ?? []), listener];
}
