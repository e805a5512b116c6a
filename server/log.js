import pino from 'pino';

// An error's message and details can quote what a user sent, so only its kind and place are kept.
const withoutUserData = error => ({
  type: error.name,
  code: error.code,
  constraint: error.constraint,
  at: error.stack?.split('\n').filter(line => /^\s+at .*:\d+:\d+\)?$/.test(line)),
});

export const createLog = level => pino({ level, serializers: { err: withoutUserData } });
