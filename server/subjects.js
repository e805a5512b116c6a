import { accounts } from './accounts/index.js';
import { appointments } from './appointments/index.js';
import { children } from './children/index.js';
import { clinics } from './clinics/index.js';
import { files } from './files/index.js';
import { mail } from './mail/index.js';
import { messages } from './messages/index.js';
import { queue } from './queue/index.js';

// Each may have `routes`, socket `frames`, timed `jobs`, and a `start` that adds services to the
// context. They start in this order.
export const subjects = [accounts, mail, clinics, children, files, messages, appointments, queue];

export const routes = subjects.flatMap(subject => subject.routes ?? []);
export const frames = subjects.flatMap(subject => subject.frames ?? []);
export const jobs = subjects.flatMap(subject => subject.jobs ?? []);
