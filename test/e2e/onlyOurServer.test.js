import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { TEST_PASSWORD } from '../../dev/logins.js';
import { FIXED_USER } from '../../dev/standIns/fixedAccounts.js';
import { newAddress } from '../support/accounts.js';
import { control, sees, startBrowserTest } from '../support/browser.js';
import { CAMERA_AND_MICROPHONE, enter } from '../support/calls.js';
import { addFullRecords } from '../support/privacy/fullRecords.js';
import { february } from '../support/scheduling.js';
import { signUp } from '../support/signUp.js';
import { DEV_BUILD, RELEASE_BUILD } from '../support/testServer.js';

const { server, openApp } = await startBrowserTest({ browserAppDirectory: RELEASE_BUILD });

/** Gives the set of hosts that the page contacts, or would if its security policy let it. */
const watchHosts = async page => {
  const hosts = new Set();
  const note = address => URL.canParse(address) && hosts.add(new URL(address).host);
  page.on('request', request => note(request.url()));
  page.on('websocket', socket => note(socket.url()));
  await page.exposeFunction('noteBlocked', note);
  await page.addInitScript(() =>
    addEventListener('securitypolicyviolation', event => window.noteBlocked(event.blockedURI)),
  );
  await page.reload();
  return hosts;
};

test('a journey through the release build, from sign-up to a call, contacts only our server', async t => {
  const { psychologist, article, words } = await addFullRecords(server);
  const page = await openApp(t, { permissions: CAMERA_AND_MICROPHONE });
  const hosts = await watchHosts(page);

  const email = newAddress();
  await signUp(server, page, { email });
  await control(page, 'Home', 'tab').waitFor();
  const client = await server.signIn(email);
  const session = await server.addSession({ client, psychologist, startsAt: february(1, '08:05') });

  const stops = {
    find: words.psychologistName,
    [`psychologists/${psychologist.id}`]: words.bio,
    wellbeing: 'Depression questionnaire',
    [`library/${article.id}`]: article.body,
    privacy: 'Who sees what',
    [`room/${session.id}`]: 'Join now',
  };
  for (const [path, text] of Object.entries(stops)) {
    await page.goto(`${server.url}/app/${path}`);
    await sees(page, text);
  }
  const toRoom = socket => socket.url().includes('/rooms/');
  await Promise.all([page.waitForEvent('websocket', toRoom), enter(page)]);

  assert.deepEqual([...hosts], [new URL(server.url).host]);
  assert.deepEqual(await page.context().cookies(), []);
});

const SIGNS_OF_DEV = ['/dev/sign-in', '/dev/clock', 'alento.test', TEST_PASSWORD, FIXED_USER.id];

const signsOfDevIn = async build => {
  const names = (await readdir(build, { recursive: true })).filter(name =>
    /\.(js|html)$/.test(name),
  );
  const code = (await Promise.all(names.map(name => readFile(join(build, name))))).join();
  return SIGNS_OF_DEV.filter(sign => code.includes(sign));
};

test('the release build holds no test login, stand-in or dev route', async () => {
  assert.deepEqual(await signsOfDevIn(RELEASE_BUILD), []);
  assert.notDeepEqual(await signsOfDevIn(DEV_BUILD), []);
});
