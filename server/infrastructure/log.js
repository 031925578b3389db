import pino from 'pino';

// Messages from the database and the mail server can quote what a user typed, so only the kind of
// error and its call stack are kept.
const describeError = error => ({
  type: error.name,
  code: error.code,
  constraint: error.constraint,
  message: error.code ? undefined : error.message,
  stack: error.stack
    ?.split('\n')
    .filter(row => /^\s+at /.test(row))
    .map(row => row.trim()),
});

export const createLog = (level, destination) =>
  pino({ level, base: null, serializers: { err: describeError } }, destination);
