// Whether mail is going out, and if not, why, in words for an admin.
import { MINUTE } from '../../rules/calendar.js';
import { msg } from '../../rules/text.js';
import { PRIORITY } from './allowance.js';
import { hasDueMail, stateOfMail } from './outbox.js';
import { readOutage, readServerState } from './server-state.js';

// A mail server that asks for a moment's patience is not failing yet.
const BRIEF_OUTAGE = MINUTE;
const OVERDUE_MINUTES = 5;

const CAUSES = {
  signIn: msg('The mail server does not accept the sign-in. Check its user and password or token.'),
  encryption: msg('The mail server offers no secure connection. Check the port in SMTP_URL.'),
  connection: msg('The mail server cannot be reached. Check SMTP_URL and its certificate.'),
  refusal: msg("The mail server refuses the practice's email."),
};

const explainFailure = ({ cause, answer }) =>
  answer ? msg('{{cause}} It says: {{answer}}', { cause: CAUSES[cause], answer }) : CAUSES[cause];

// Gives a message, or null while all is well.
export async function findMailProblem({ db, settings }) {
  const outage = !settings.MAIL_DIR && (await readOutage(db));
  if (outage && (outage.failure.isPermanent || Date.now() - outage.beganAt > BRIEF_OUTAGE)) {
    return explainFailure(outage.failure);
  }
  // Bulk mail is meant to wait, so it is never overdue.
  const kinds = Object.keys(PRIORITY).filter(kind => kind !== 'bulk');
  const overdue = { kinds, forMs: OVERDUE_MINUTES * MINUTE };
  if (!(await hasDueMail(db, overdue))) return null;
  const { usage, limits } = await readServerState(db, settings);
  if (usage.all.day >= limits.ordinary.all.day || usage.firstCode.day >= limits.firstCode.own.day) {
    return msg('The daily limit is used up. Raise MAIL_PER_DAY if the mail server allows more.');
  }
  return msg('Some email has waited over {{minutes}} minutes for the mail server.', {
    minutes: OVERDUE_MINUTES,
  });
}

// One mail's `outcome`, and the mail server's `failure` if that is failing as a whole.
export async function traceMail(db, key) {
  const outcome = await stateOfMail(db, key);
  const outage = await readOutage(db);
  return { outcome, failure: outage && explainFailure(outage.failure) };
}
