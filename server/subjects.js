import { withContactsHidden } from './access/contacts.js';
import { accounts } from './accounts/index.js';
import { admin } from './admin/index.js';
import { appointments } from './appointments/index.js';
import { approvals } from './approvals/index.js';
import { booking } from './booking/index.js';
import { calls } from './calls/index.js';
import { children } from './children/index.js';
import { clinics } from './clinics/index.js';
import { diagnoses } from './diagnoses/index.js';
import { duplicates } from './duplicates/index.js';
import { familyExport } from './export/index.js';
import { files } from './files/index.js';
import { followUps } from './follow-ups/index.js';
import { follow } from './follow/index.js';
import { guardians } from './guardians/index.js';
import { openApiRoute } from './http/openapi.js';
import { imports } from './imports/index.js';
import { invitations } from './invitations/index.js';
import { mail } from './mail/index.js';
import { messages } from './messages/index.js';
import { notifications } from './notifications/index.js';
import { numbers } from './numbers/index.js';
import { queue } from './queue/index.js';
import { records } from './records/index.js';
import { schedule } from './schedule/index.js';
import { version } from './version.js';

// Each may have `routes`, socket `frames`, timed `jobs`, `listeners` by event name, and a `start`
// that adds services to the context. They start in this order.
export const subjects = [
  accounts,
  mail,
  admin,
  clinics,
  children,
  guardians,
  invitations,
  duplicates,
  imports,
  approvals,
  schedule,
  booking,
  files,
  familyExport,
  diagnoses,
  records,
  messages,
  appointments,
  queue,
  follow,
  calls,
  notifications,
  followUps,
  numbers,
];

export const routes = [
  ...subjects.flatMap(subject => subject.routes ?? []).map(withContactsHidden),
  openApiRoute(() => routes, version),
];
export const frames = subjects.flatMap(subject => subject.frames ?? []);
export const jobs = subjects.flatMap(subject => subject.jobs ?? []);

// Hands what a transaction publishes to its listeners, one after another.
export async function dispatch(context, trx, name, event) {
  const listeners = subjects.flatMap(subject => subject.listeners?.[name] ?? []);
  if (listeners.length === 0) throw new Error(`Nothing listens for the event ${name}.`);
  for (const listener of listeners) await listener(context, trx, event);
}
