import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { mailedCode, NEW_PASSWORD, otherThan, PASSWORD } from '../support/accounts.js';
import {
  control,
  field,
  sees,
  sheet,
  shown,
  startBrowserTest,
  tap,
  type,
} from '../support/browser.js';
import { ok } from '../support/httpClient.js';
import { enterMailedCode, signUp } from '../support/signUp.js';

const { server, openApp } = await startBrowserTest();

const HOME = /\/app\/home/;
const WELCOME = 'Room to breathe';

const login = (email, password) => server.visitor.post('/auth/login', { email, password });

const countDevices = async client => (await ok(client.get('/me/devices'))).items.length;

test('someone under 18 is told why not, and a corrected date reaches Home', async t => {
  const page = await openApp(t, { timezoneId: 'Asia/Calcutta' });
  await signUp(server, page, { email: ' Someone@Example.test', birthDate: '2009-02-02' });
  await sees(page, 'Alento is for people aged 18 or over');

  await type(page, 'Date of birth', '2009-02-01');
  await tap(page, 'Finish');
  await page.waitForURL(HOME);
  const { user } = await ok(login('someone@example.test', PASSWORD));
  assert.deepEqual(
    [user.displayName, user.birthDate, user.timeZone],
    ['Ana Lima', '2009-02-01', 'Asia/Kolkata'],
  );
});

test('a forgotten password is reset, and the address first opened is resumed', async t => {
  const { email } = await server.addClient({ password: PASSWORD });
  const page = await openApp(t, { path: 'profile/devices' });
  await tap(page, 'Sign in');
  await type(page, 'E-mail', email);
  await type(page, 'Password', 'a guess');
  await tap(page, 'Sign in');
  await sees(page, "That e-mail and password don't match");

  await Promise.all(Array.from({ length: 9 }, () => login(email, 'a guess')));
  await tap(page, 'Sign in');
  await sees(page, /Please wait 1\d minutes/);

  await tap(page, 'Forgot your password?');
  await enterMailedCode(server, page, email);
  await type(page, 'New password', 'password1234');
  await tap(page, 'Continue');
  await sees(page, 'That password is easy to guess');
  await type(page, 'New password', NEW_PASSWORD);
  await tap(page, 'Continue');
  await sees(page, 'This device');
});

test('a code signs in as soon as it is whole, also after a slip and a reload', async t => {
  const { email } = await server.addClient();
  const page = await openApp(t, { path: 'sign-in' });
  await type(page, 'E-mail', email);
  await tap(page, 'With a code', 'tab');
  await server.inbox.stop();
  await tap(page, 'Send me a code');
  await sees(page, "We couldn't send the e-mail just now").finally(server.inbox.start);
  await tap(page, 'Send me a code');
  await page.waitForURL(/code\/sign-in$/);

  await page.reload();
  const code = await mailedCode(server, email);
  await type(page, 'E-mail', email);
  await field(page, 'Code').pressSequentially(otherThan(code));
  await sees(page, 'That code is wrong');
  await field(page, 'Code').pressSequentially(code);
  await page.waitForURL(HOME);
});

test('Welcome remembers its language', async t => {
  const page = await openApp(t);
  await tap(page, 'Language: English');
  await tap(page, 'Português', 'radio');
  await tap(page, 'Entrar');
  await sees(page, 'Que bom ter você de volta');
  await page.reload();
  await tap(page, 'Voltar');
  await sees(page, 'Espaço para respirar');
});

test('two tabs that get a 401 together share one refresh and stay signed in', async t => {
  const client = await server.addClient();
  const first = await openApp(t, { as: client, path: 'profile' });
  await sees(first, 'Edit details');
  const context = first.context();
  const second = await context.newPage();
  await second.goto(first.url());
  await sees(second, 'Edit details');

  const calls = [];
  context.on('request', request => calls.push(new URL(request.url()).pathname));
  // The first two calls wait for each other, so that both carry the expired token.
  const held = [];
  await context.route('**/me/devices', async route => {
    if (held.push(route) > 2) await route.continue();
    else if (held.length === 2) {
      await server.db.run(sql`UPDATE access_tokens SET expires_at = now()`);
      await Promise.all(held.map(call => call.continue()));
    }
  });

  for (const tab of [first, second]) await tap(tab, 'Signed-in devices');
  for (const tab of [first, second]) await sees(tab, 'This device');
  const count = path => calls.filter(call => call === path).length;
  assert.deepEqual([count('/auth/refresh'), count('/me/devices')], [1, 4]);
});

test('signing out offline warns of unsent mood, and the server is told on reconnection', async t => {
  const client = await server.addClient();
  const page = await openApp(t, { as: client, serviceWorkers: 'allow' });
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.reload();
  const face = page.getByRole('radio').first();
  await face.waitFor();

  await page.context().setOffline(true);
  await face.click();
  await page.getByText('Profile', { exact: true }).click();
  await tap(page, 'Sign out');
  await sees(page, "1 mood entry hasn't been sent yet");
  await tap(sheet(page), 'Sign out');
  await sees(page, WELCOME);
  const signedInBefore = await countDevices(client);

  const told = page.waitForResponse('**/auth/sign-out');
  await page.context().setOffline(false);
  await told;
  assert.equal(await countDevices(client), signedInBefore - 1);
});

test('the next person to sign in on a device sees nothing of the last', async t => {
  const [last, next] = [
    await server.addClient({ displayName: 'Lia Last' }),
    await server.addClient({ displayName: 'Noor Next', password: PASSWORD }),
  ];
  const page = await openApp(t, { as: last, path: 'profile' });
  const told = page.waitForResponse('**/auth/sign-out');
  await tap(page, 'Sign out');
  await tap(sheet(page), 'Sign out');
  await told;

  await tap(page, 'Sign in');
  await type(page, 'E-mail', next.email);
  await field(page, 'E-mail').press('Enter');
  await page.keyboard.type(`${PASSWORD}\n`);
  await sees(page, 'Noor Next');
  assert.equal(await shown(page, 'Lia Last').count(), 0);
  assert.equal(await control(page, 'Sign in').count(), 0);
});
