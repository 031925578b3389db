import { mailedCode, PASSWORD } from './accounts.js';
import { sees, tap, type } from './browser.js';

const ROLE_CHOICES = { client: /looking for support/, psychologist: /I'm a psychologist/ };

/** On a screen that holds the address: asks for a code, and types it as people paste it. */
export const enterMailedCode = async (server, page, email) => {
  await tap(page, 'Send me a code');
  await sees(page, 'Check your e-mail');
  const code = await mailedCode(server, email);
  await type(page, 'Code', `${code.slice(0, 3)} ${code.slice(3)}`);
};

/** From Welcome through the screens of signing up, in the device's time zone. */
export const signUp = async (server, page, details) => {
  const { email, role = 'client', displayName = 'Ana Lima', birthDate = '1990-05-17' } = details;
  await tap(page, 'Create an account');
  await type(page, 'E-mail', email);
  await enterMailedCode(server, page, email);
  await type(page, 'New password', PASSWORD);
  await tap(page, 'Continue');

  await tap(page, ROLE_CHOICES[role]);
  await type(page, 'Display name', displayName);
  await type(page, 'Date of birth', birthDate);
  await tap(page, /I agree/, 'checkbox');
  await tap(page, 'Finish');
};
