import { randomUUID } from 'node:crypto';
import { TOTP } from 'otpauth';
import { ok } from './httpClient.js';

export const PASSWORD = 'quiet harbour at dawn';
export const NEW_PASSWORD = 'green kettle on the hill';

export const newAddress = () => `${randomUUID()}@example.test`;

/** The code in the newest mail to this address that holds one. */
export const mailedCode = async (server, email) =>
  (await server.mailTo(email)).map(({ text }) => /\b\d{6}\b/.exec(text)?.[0]).find(Boolean);

export const requestCode = async (server, email) => {
  await ok(server.visitor.post('/auth/code/request', { email }));
  return mailedCode(server, email);
};

export const otherThan = code => (code === '000000' ? '111111' : '000000');

/** What an authenticator app shows. Each code works once, and the server takes one step ahead. */
export const appCode = (secret, stepsAhead = 0) =>
  new TOTP({ secret }).generate({ timestamp: Date.now() + stepsAhead * 30_000 });

/** A signed-in client with PASSWORD, the authenticator's `secret` and `recoveryCodes`. */
export const addTwoStepClient = async server => {
  const client = await server.addClient({ password: PASSWORD });
  const { secret } = await ok(client.post('/me/two-step/setup', { currentPassword: PASSWORD }));
  const { recoveryCodes } = await ok(client.put('/me/two-step', { code: appCode(secret) }));
  return { ...client, secret, recoveryCodes };
};
