import { Refusal } from './refusal.js';

// Turns whatever was thrown into what the caller is told, and logs what is our fault.
export function refusalFor(error, log, place) {
  if (error instanceof Refusal) return error;
  if (error.status === 413) return new Refusal('too_large', 'This request is too large.');
  if (error.status >= 400 && error.status < 500) {
    return new Refusal('invalid', 'This request could not be read.', {
      fields: { body: 'Send well-formed JSON to a well-formed address.' },
    });
  }
  log.error({ err: error, place }, 'request failed');
  return new Refusal('internal', 'Something went wrong on our side. Please try again.');
}

export const answerFailure = log => (error, request, response, _next) => {
  const place = request.route && `${request.method} ${request.route.path}`;
  const { status, code, message, fields, retryAfterSeconds } = refusalFor(error, log, place);
  if (response.headersSent) return response.destroy();
  if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
  response.status(status).json({ error: { code, message, fields } });
};
