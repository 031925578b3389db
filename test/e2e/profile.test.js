import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { appCode, mailedCode, NEW_PASSWORD, newAddress, PASSWORD } from '../support/accounts.js';
import {
  sees,
  sheet,
  shown,
  startBrowserTest,
  stopsSeeing,
  tap,
  type,
} from '../support/browser.js';
import { ok, refused } from '../support/httpClient.js';
import { enterMailedCode } from '../support/signUp.js';

const { server, openApp } = await startBrowserTest();

test('details are edited, and a change made elsewhere arrives', async t => {
  const client = await server.addClient();
  const page = await openApp(t, { as: client, path: 'profile' });
  await tap(page, 'Edit details');
  await tap(page, /^Time zone/);
  await type(page, 'Search', 'são paulo');
  await tap(page, /Sao Paulo/, 'radio');
  await tap(page, 'Português', 'radio');
  await tap(page, 'Save');
  await sees(page, 'Seus dados foram salvos.');
  await sees(page, 'Acesso e segurança');

  const saved = await ok(client.patch('/me', { displayName: 'Samira' }));
  assert.deepEqual([saved.timeZone, saved.language], ['America/Sao_Paulo', 'pt-BR']);
  await page.reload();
  await sees(page, 'Samira');
});

test('another device is signed out, then the password and the address are changed', async t => {
  const client = await server.addClient();
  const page = await openApp(t, { as: client, path: 'profile' });
  await tap(page, 'Signed-in devices');
  await tap(page, 'Sign out: Unknown device');
  await stopsSeeing(page, 'Last used');
  await refused(client.get('/me'), 401, 'unauthorized');
  await page.goBack();

  await tap(page, 'Change password');
  await tap(page, 'Send me a code');
  await sees(page, /Send a new code/);
  await type(page, 'Code from your e-mail', await mailedCode(server, client.email));
  await type(page, 'New password', NEW_PASSWORD);
  await tap(page, 'Save password');

  const email = newAddress();
  await tap(page, 'Change e-mail');
  await type(page, 'New e-mail', email);
  await type(page, 'Current password', 'a guess');
  await tap(page, 'Continue');
  await sees(page, "That isn't your current password.");
  await type(page, 'Current password', NEW_PASSWORD);
  await tap(page, 'Continue');
  await sees(page, 'Check your e-mail');
  await type(page, 'Code', await mailedCode(server, email));
  await sees(page, 'Edit details');
  await sees(page, email);
  await ok(server.visitor.post('/auth/login', { email, password: NEW_PASSWORD }));
});

test('once two-step is on, a mailed code needs a recovery code beside it', async t => {
  const client = await server.addClient({ password: PASSWORD });
  const page = await openApp(t, { as: client, path: 'profile/two-step' });
  await tap(page, 'Set it up');
  await type(page, 'Current password', PASSWORD);
  await tap(page, 'Continue');
  const key = await shown(page, /^([A-Z2-7]{4} ?){8}$/).innerText();
  await type(page, 'Authenticator code', appCode(key.replaceAll(' ', '')));
  await tap(page, 'Turn on');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, 'Save as a file'),
  ]);
  const recoveryCodes = (await readFile(await download.path(), 'utf8')).trim().split('\n');
  assert.deepEqual(recoveryCodes, await page.getByRole('listitem').allInnerTexts());
  await tap(page, "I've kept them");

  const laptop = await openApp(t, { path: 'sign-in' });
  await tap(laptop, 'With a code', 'tab');
  await type(laptop, 'E-mail', client.email);
  await enterMailedCode(server, laptop, client.email);
  await type(laptop, 'Authenticator code', recoveryCodes[0]);
  await tap(sheet(laptop), 'Continue');
  await laptop.waitForURL(/\/app\/home/);

  await tap(page, 'Turn off');
  await type(page, 'Current password', PASSWORD);
  await type(page, 'Authenticator code', recoveryCodes[0]);
  await tap(sheet(page), 'Turn off');
  await sees(page, 'That code is wrong or was already used.');
  await type(page, 'Authenticator code', recoveryCodes[1]);
  await tap(sheet(page), 'Turn off');
  await sees(page, 'Add a second lock');
});

test('a psychologist in another zone is warned, then switches', async t => {
  const psychologist = await server.addPsychologist({ timeZone: 'Europe/Berlin' });
  const page = await openApp(t, { as: psychologist, timezoneId: 'Europe/London' });
  await tap(page, 'Switch zone');
  await sees(sheet(page), 'Your weekly hours will follow the clock');
  assert.equal((await ok(psychologist.get('/me'))).timeZone, 'Europe/Berlin');

  await tap(sheet(page), 'Switch zone');
  await stopsSeeing(page, 'In another time zone?');
  assert.equal((await ok(psychologist.get('/me'))).timeZone, 'Europe/London');
});
