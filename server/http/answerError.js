import { notFound, Refusal } from './errors.js';

const FOREIGN_KEY_VIOLATION = '23503';

const refusalFor = error => {
  if (error instanceof Refusal) return error;
  // What the new row belongs to was deleted while the request ran.
  if (error.code === FOREIGN_KEY_VIOLATION) return notFound();
  // Express and its body parser give the caller's faults a 4xx status.
  if (error.status === 413) return new Refusal(413, 'too_large', 'The request is too large.');
  if (error.status >= 400 && error.status < 500) {
    return new Refusal(error.status, 'invalid_input', 'The request could not be read.');
  }
  return null;
};

// Express knows an error handler by its four parameters.
// eslint-disable-next-line no-unused-vars
export const answerError = log => (error, req, res, next) => {
  const refusal = refusalFor(error);
  if (!refusal) log.error({ err: error, route: req.route?.path }, 'request failed');
  if (res.headersSent) return res.destroy();

  const { status, code, message, fields, retryAfter } =
    refusal ?? new Refusal(500, 'server_error', 'Something went wrong on our side. Try again.');
  if (retryAfter) res.set('Retry-After', String(retryAfter));
  return res.status(status).type('json').json({ error: { code, message, fields } });
};
