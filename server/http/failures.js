import os from 'node:os';
import { msg } from '../../rules/text.js';
import { isOutage } from '../database/connection.js';
import { readerLanguage, translateAll } from './language.js';
import { invalid, Refusal } from './refusal.js';

// The operating system's and PostgreSQL's codes for a full disk.
const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT', 'EFBIG', '53100'];
const RETRY_AFTER_SECONDS = 5;

// Node 20 has no name for a used-up quota, only its number.
const isDiskFull = ({ code, errno }) =>
  DISK_FULL_CODES.includes(code) || errno === -os.constants.errno.EDQUOT;

let outageLoggedAt = -Infinity;

// An outage fails every request, so it is logged once in a while.
function unavailable(error, log, message) {
  if (performance.now() - outageLoggedAt > RETRY_AFTER_SECONDS * 1000) {
    outageLoggedAt = performance.now();
    log.error(
      { err: error },
      isDiskFull(error) ? 'the disk is full' : 'the database is unavailable',
    );
  }
  return new Refusal('unavailable', message, { retryAfterSeconds: RETRY_AFTER_SECONDS });
}

// Converts any thrown error to the Refusal that the client gets, and logs server faults.
export function refusalFor(error, log, place) {
  if (error instanceof Refusal) return error;
  if (isDiskFull(error)) {
    const message = msg(
      "The clinic's server has run out of space. Try again later, or call the clinic.",
    );
    return unavailable(error, log, message);
  }
  if (isOutage(error)) {
    const message = msg("The clinic's records cannot be reached right now. Try again in a moment.");
    return unavailable(error, log, message);
  }
  // Express's own refusals, such as of a broken percent sign.
  if (error.status >= 400 && error.status < 500)
    return invalid({ address: msg('This link could not be read.') });
  log.error({ err: error, place }, 'request failed');
  return new Refusal('internal', msg('Something went wrong on our side. Please try again.'));
}

// Logs name the route pattern and not the URL, whose query can hold a name.
export const routePatternOf = request => request.route && `${request.method} ${request.route.path}`;

export const errorHandler = log => (error, request, response, _next) => {
  const place = routePatternOf(request);
  const { status, code, text, fields, retryAfterSeconds } = refusalFor(error, log, place);
  if (response.headersSent) return response.destroy();
  if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
  response.removeHeader('Content-Disposition');
  const refusal = translateAll(readerLanguage(request), { code, message: text, fields });
  response.status(status).type('json').json({ error: refusal });
};
