import * as z from 'zod';

export const errorSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});

/** A refusal that the caller is meant to see. Any other error is logged and answers 500. */
export class Refusal extends Error {
  constructor(status, code, message, { fields, retryAfter } = {}) {
    super(message);
    Object.assign(this, { status, code, fields, retryAfter });
  }
}

/** `fields` maps each field's path to a problem code, as in `{ email: 'invalid_email' }`. */
export const invalidInput = fields => {
  const list = Object.entries(fields).map(
    ([field, problem]) => `${field} (${problem.replace(/[_:]/g, ' ')})`,
  );
  return new Refusal(400, 'invalid_input', `Check ${list.join(', ')}.`, { fields });
};

export const unauthorized = (code, message) => new Refusal(401, code, message);
export const forbidden = () => new Refusal(403, 'forbidden', 'Your account cannot do this.');
/** Also the answer for someone else's record. */
export const notFound = () => new Refusal(404, 'not_found', 'There is nothing here.');
export const conflict = (code, message) => new Refusal(409, code, message);
export const againstRule = (code, message, fields) => new Refusal(422, code, message, { fields });

export const tooManyRequests = waitMs => {
  const retryAfter = Math.max(1, Math.ceil(waitMs / 1000));
  return new Refusal(429, 'rate_limited', `Too many tries. Wait ${retryAfter} s.`, { retryAfter });
};
