import pino from 'pino';

const MAX_UNWRITTEN_BYTES = 1024 * 1024;

// An error's message and details can quote what a user sent, so only its kind and place are kept.
const withoutUserData = error => ({
  type: error.name,
  code: error.code,
  constraint: error.constraint,
  at: error.stack?.split('\n').filter(line => /^\s+at .*:\d+:\d+\)?$/.test(line)),
});

export function createLog(level) {
  const output = pino.destination({ maxLength: MAX_UNWRITTEN_BYTES });
  // A log that cannot be written, as on a full disk, must not stop the server.
  output.on('error', () => {});
  const timestamp = pino.stdTimeFunctions.isoTime;
  return pino({ level, timestamp, serializers: { err: withoutUserData } }, output);
}
