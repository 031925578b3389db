import { createHmac } from 'node:crypto';

/** What the database holds in place of a token, a code or an address. */
export const digestOf = ({ tokenSecret }, secret) =>
  createHmac('sha256', tokenSecret).update(secret).digest();
