import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { describeDevice } from '../../../server/auth/describeDevice.js';
import { signedOutTopic } from '../../../server/auth/signOutDevices.js';
import { PASSWORD } from '../../support/accounts.js';
import { ok, refused } from '../../support/httpClient.js';
import { START, startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
after(server.close);
const { db, visitor } = server;

const refresh = ({ refreshToken }) => visitor.post('/auth/refresh', { refreshToken });
const callWith = ({ accessToken }) => server.withToken(accessToken).get('/me');
const deviceIdOf = ({ refreshToken }) => refreshToken.split('.')[0];
const sweep = () => server.moveClock(START);

const assertSignedOut = async tokens => {
  await refused(callWith(tokens), 401, 'unauthorized');
  await refused(refresh(tokens), 401, 'unauthorized');
};

const signOutNews = tokens =>
  new Promise(resolve =>
    server.services.bus.subscribe(signedOutTopic(deviceIdOf(tokens)), resolve),
  );

// Sign-in runs on real time, so the device's rows are moved into the past.
const wait = (tokens, interval) =>
  db.run(sql`
    WITH access AS (
      UPDATE access_tokens SET expires_at = expires_at - ${interval}::interval
      WHERE device_id = ${deviceIdOf(tokens)}
    ), refresh AS (
      UPDATE refresh_tokens SET expires_at = expires_at - ${interval}::interval
      WHERE device_id = ${deviceIdOf(tokens)}
    )
    UPDATE devices SET last_seen_at = last_seen_at - ${interval}::interval
    WHERE id = ${deviceIdOf(tokens)}`);

test('an access token lasts 15 minutes, and a refresh replaces both tokens', async () => {
  const client = await server.addClient();
  await wait(client, '13 minutes');
  await ok(callWith(client));
  await wait(client, '2 minutes');
  await refused(callWith(client), 401, 'unauthorized');

  const renewed = await ok(refresh(client));
  assert.notEqual(renewed.refreshToken, client.refreshToken);
  assert.deepEqual(await ok(callWith(renewed)), renewed.user);
});

test('neither kind of token passes for the other', async () => {
  const { accessToken, refreshToken } = await server.addClient();
  await assertSignedOut({ accessToken: refreshToken, refreshToken: accessToken });
});

test('a refresh whose answer was lost can be repeated, even several times at once', async () => {
  const client = await server.addClient();
  const answers = await Promise.all([1, 2, 3, 4].map(() => ok(refresh(client))));
  for (const renewed of answers) {
    await ok(callWith(renewed));
    assert.equal((await ok(refresh(renewed))).user.id, client.id);
  }
});

test('a token used after its successor signs out that device and no other', async () => {
  const client = await server.addClient();
  const laptop = await server.signIn(client.email);
  const newest = await ok(refresh(await ok(refresh(client))));
  const news = signOutNews(client);

  await refused(refresh(client), 401, 'unauthorized');
  await assertSignedOut(newest);
  await news;
  await ok(callWith(laptop));
});

test('after 90 idle days a device is told that its sign-in expired, also once swept', async () => {
  const client = await server.addClient();
  const lostAnswer = await ok(refresh(client));
  await wait(client, '90 days');
  await refused(refresh(client), 401, 'sign_in_expired');

  await sweep();
  assert.equal(await db.run(sql`SELECT FROM devices WHERE account_id = ${client.id}`), 0);
  await refused(refresh(client), 401, 'sign_in_expired');
  await refused(refresh(lostAnswer), 401, 'sign_in_expired');

  await ok((await server.signIn(client.email)).delete('/me/devices'));
  await assertSignedOut(client);
});

test('a device in use stays signed in while its old tokens are swept', async () => {
  let tokens = await server.addClient();
  for (let visit = 0; visit < 4; visit += 1) {
    await wait(tokens, '89 days');
    await sweep();
    tokens = await ok(refresh(tokens));
  }
  await sweep();
  const id = deviceIdOf(tokens);
  assert.equal(await db.run(sql`SELECT FROM access_tokens WHERE device_id = ${id}`), 1);
  assert.equal(await db.run(sql`SELECT FROM refresh_tokens WHERE device_id = ${id}`), 2);
});

test('signing out ends both tokens at once, and can be repeated', async () => {
  const client = await server.addClient();
  const news = signOutNews(client);
  const signOut = () => ok(visitor.post('/auth/sign-out', { deviceId: deviceIdOf(client) }));
  await Promise.all([signOut(), signOut()]);
  await assertSignedOut(client);
  await news;
});

test('a user sees their devices and signs out any of them, but nobody else can', async () => {
  const [client, stranger] = [
    await server.addClient({ password: PASSWORD }),
    await server.addClient(),
  ];
  const phone = await ok(
    visitor.post(
      '/auth/login',
      { email: client.email, password: PASSWORD },
      { 'User-Agent': 'okhttp/4.12.0' },
    ),
  );
  const { items } = await ok(client.get('/me/devices'));
  assert.deepEqual(
    items.map(({ current, system }) => [current, system]),
    [
      [true, null],
      [false, 'Android'],
    ],
  );

  await refused(stranger.delete(`/me/devices/${items[1].id}`), 404, 'not_found');
  await ok(callWith(phone));
  await ok(client.delete(`/me/devices/${items[1].id}`));
  await assertSignedOut(phone);
});

test('signing out all other devices keeps this one', async () => {
  const client = await server.addClient();
  const laptop = await server.signIn(client.email);
  const news = signOutNews(laptop);
  await ok(client.delete('/me/devices'));
  await assertSignedOut(laptop);
  await news;
  assert.equal((await ok(client.get('/me/devices'))).items.length, 1);
});

test('a device is named by its system and browser', () => {
  const names = {
    'Alento/1 CFNetwork/1498.700.2 Darwin/23.6.0': ['iOS', null],
    'Mozilla/5.0 (iPhone; CPU iPhone OS 17_5 like Mac OS X) Version/17.5 Safari/604.1': [
      'iOS',
      'Safari',
    ],
    'Mozilla/5.0 (Linux; Android 10; K) Chrome/126.0.0.0 Mobile Safari/537.36': [
      'Android',
      'Chrome',
    ],
    'Mozilla/5.0 (Windows NT 10.0) Chrome/126.0.0.0 Safari/537.36 Edg/126.0': ['Windows', 'Edge'],
    'Mozilla/5.0 (X11; Linux x86_64; rv:128.0) Firefox/128.0': ['Linux', 'Firefox'],
  };
  for (const [userAgent, [system, browser]] of Object.entries(names)) {
    assert.deepEqual(describeDevice(userAgent), { system, browser });
  }
});

test('the ids in the list of devices sign nobody out without a token', async () => {
  const client = await server.addClient();
  const { items } = await ok(client.get('/me/devices'));
  await ok(visitor.post('/auth/sign-out', { deviceId: items[0].id }));
  assert.equal((await client.get('/me')).status, 200);
});
