import { msg } from '../../rules/text.js';
import { translate } from './language.js';

const STATUS_OF_CODE = {
  invalid: 400,
  not_a_slot: 400,
  unauthorized: 401,
  needs_birth_date: 401,
  needs_authenticator: 401,
  forbidden: 403,
  staff_only: 403,
  must_change_password: 403,
  must_add_authenticator: 403,
  not_found: 404,
  no_account: 404,
  slot_taken: 409,
  limit_reached: 409,
  child_busy: 409,
  wrong_status: 409,
  changed: 409,
  already_sent: 409,
  too_early: 409,
  room_closed: 409,
  has_appointments: 409,
  email_taken: 409,
  needs_approval: 409,
  too_large: 413,
  unsupported_type: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
};

// An expected error with an HTTP status, whose `text` is a message fit to show a parent.
export class Refusal extends Error {
  constructor(code, text, { fields, retryAfterSeconds } = {}) {
    super(translate('en', text));
    Object.assign(this, { code, text, fields, retryAfterSeconds, status: STATUS_OF_CODE[code] });
  }
}

export const invalid = fields => new Refusal('invalid', Object.values(fields)[0], { fields });

export const forbidden = () => new Refusal('forbidden', msg('You do not have access to this.'));

export const notFound = message => new Refusal('not_found', message);

export const signedOut = () => new Refusal('unauthorized', msg('Please sign in again.'));
