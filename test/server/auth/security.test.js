import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { URI } from 'otpauth';
import sql from 'sql-template-tag';
import {
  addTwoStepClient,
  appCode,
  mailedCode,
  NEW_PASSWORD,
  newAddress,
  PASSWORD,
  requestCode,
} from '../../support/accounts.js';
import { ok, refused } from '../../support/httpClient.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
after(server.close);
const { db, visitor } = server;

const PROOF = { currentPassword: PASSWORD };

const addClient = () => server.addClient({ password: PASSWORD });
const login = ({ email }, details) =>
  visitor.post('/auth/login', { email, password: PASSWORD, ...details });
const lastSubject = async ({ email }) => (await server.mailTo(email))[0].subject;
const assertUnconfirmed = async (call, fields) =>
  assert.deepEqual((await refused(call, 422, 'not_confirmed')).fields, fields);

const askToMove = async (client, email) => {
  await ok(client.post('/me/email/request', { email, ...PROOF }));
  return { email, code: await mailedCode(server, email) };
};

test('a new password needs the current one, signs out other devices and tells the owner', async () => {
  const client = await addClient();
  const laptop = await server.signIn(client.email);
  const change = proof => client.put('/me/password', { password: NEW_PASSWORD, ...proof });
  await refused(change({}), 400, 'invalid_input');
  await refused(change({ ...PROOF, password: 'password1234' }), 400, 'invalid_input');
  await assertUnconfirmed(change({ currentPassword: 'a guess' }), {
    currentPassword: 'wrong_password',
  });

  await ok(change(PROOF));
  await ok(client.get('/me'));
  await refused(laptop.get('/me'), 401, 'unauthorized');
  await refused(login(client), 401, 'wrong_credentials');
  await ok(login(client, { password: NEW_PASSWORD }));
  assert.equal(await lastSubject(client), 'Your password was changed');
});

test('an account with no password sets one with a mailed code, which then is spent', async () => {
  const client = await server.addClient();
  assert.equal((await ok(client.get('/me/security'))).hasPassword, false);
  const change = { password: PASSWORD, mailedCode: await requestCode(server, client.email) };
  await ok(client.put('/me/password', change));
  await assertUnconfirmed(client.put('/me/password', change), { mailedCode: 'wrong_code' });
  await ok(login(client));
});

test('an account moves only once the new address is proved, and the old one is told', async () => {
  const client = await addClient();
  await assertUnconfirmed(
    client.post('/me/email/request', { email: newAddress(), currentPassword: 'a guess' }),
    { currentPassword: 'wrong_password' },
  );
  const proved = await askToMove(client, newAddress());
  assert.equal((await ok(client.get('/me'))).email, client.email);

  assert.equal((await ok(client.put('/me/email', proved))).email, proved.email);
  assert.equal((await ok(login(proved))).user.id, client.id);
  await refused(login(client), 401, 'wrong_credentials');
  const [alert] = await server.mailTo(client.email);
  assert.equal(alert.subject, 'Your address was changed');
  assert.ok(!alert.text.includes(proved.email));
});

test('a code for moving is good for nothing else, and no other code moves an account', async () => {
  const client = await addClient();
  const laptop = await server.signIn(client.email);
  const proved = await askToMove(client, newAddress());
  await refused(visitor.post('/auth/code', proved), 401, 'wrong_code');
  await assertUnconfirmed(laptop.put('/me/email', proved), { code: 'wrong_code' });

  const email = newAddress();
  await assertUnconfirmed(
    client.put('/me/email', { email, code: await requestCode(server, email) }),
    { code: 'wrong_code' },
  );
});

test('only someone who reads an address learns that it has an account', async () => {
  const [client, other] = [await addClient(), await addClient()];
  await refused(
    client.put('/me/email', await askToMove(client, other.email)),
    409,
    'address_taken',
  );
  assert.equal((await ok(client.get('/me'))).email, client.email);
});

test('two-step is on only once the authenticator has shown that it works', async () => {
  const client = await addClient();
  await refused(client.put('/me/two-step', { code: '123456' }), 409, 'two_step_changed');
  const { secret, uri } = await ok(client.post('/me/two-step/setup', PROOF));
  assert.deepEqual([URI.parse(uri).secret.base32, URI.parse(uri).issuer], [secret, 'Alento']);
  await assertUnconfirmed(client.put('/me/two-step', { code: appCode(secret, -5) }), {
    code: 'wrong_two_step_code',
  });
  const laptop = server.withToken((await ok(login(client))).accessToken);

  const { recoveryCodes } = await ok(client.put('/me/two-step', { code: appCode(secret) }));
  assert.equal(new Set(recoveryCodes).size, 10);
  await refused(laptop.get('/me'), 401, 'unauthorized');
  await refused(login(client), 401, 'two_step_required');
  assert.equal(await lastSubject(client), 'Two-step sign-in is on');
});

test('an authenticator code works once, and only after the first step', async () => {
  const client = await addTwoStepClient(server);
  const twoStepCode = appCode(client.secret, 1);
  await refused(login(client, { password: 'a guess', twoStepCode }), 401, 'wrong_credentials');
  await ok(login(client, { twoStepCode }));
  await refused(login(client, { twoStepCode }), 401, 'wrong_two_step_code');
});

test('with two-step on, a mailed code alone neither opens the account nor resets it', async () => {
  const client = await addTwoStepClient(server);
  const mailed = { email: client.email, code: await requestCode(server, client.email) };
  const reset = { ...mailed, password: NEW_PASSWORD };
  await refused(visitor.post('/auth/code', mailed), 401, 'two_step_required');
  await refused(visitor.post('/auth/code', reset), 401, 'two_step_required');
  await assertUnconfirmed(
    client.put('/me/password', { password: NEW_PASSWORD, mailedCode: mailed.code }),
    { twoStepCode: 'two_step_required' },
  );
  await refused(login(client, { password: NEW_PASSWORD }), 401, 'wrong_credentials');

  await ok(visitor.post('/auth/code', { ...reset, twoStepCode: appCode(client.secret, 1) }));
  await refused(login(client, { password: NEW_PASSWORD }), 401, 'two_step_required');
});

test('a recovery code works once, however it is typed, and only for its account', async () => {
  const [client, other] = [await addTwoStepClient(server), await addTwoStepClient(server)];
  const twoStepCode = ` ${client.recoveryCodes[0].toLowerCase().replaceAll('-', ' ')}\n`;
  await refused(login(other, { twoStepCode }), 401, 'wrong_two_step_code');
  await ok(login(client, { twoStepCode }));
  await refused(login(client, { twoStepCode }), 401, 'wrong_two_step_code');
  assert.deepEqual(await ok(client.get('/me/security')), {
    hasPassword: true,
    twoStepOn: true,
    recoveryCodesLeft: 9,
  });
});

test('new recovery codes replace the old ones', async () => {
  const client = await addTwoStepClient(server);
  const [first, second] = client.recoveryCodes;
  const { recoveryCodes } = await ok(
    client.post('/me/two-step/recovery-codes', { ...PROOF, twoStepCode: first }),
  );
  await refused(login(client, { twoStepCode: second }), 401, 'wrong_two_step_code');
  await ok(login(client, { twoStepCode: recoveryCodes[0] }));
});

test('turning two-step off, or replacing its secret, takes both steps', async () => {
  const client = await addTwoStepClient(server);
  const missing = { twoStepCode: 'two_step_required' };
  await assertUnconfirmed(client.post('/me/two-step/setup', PROOF), missing);
  await assertUnconfirmed(client.delete('/me/two-step', PROOF), missing);

  await ok(client.delete('/me/two-step', { ...PROOF, twoStepCode: client.recoveryCodes[0] }));
  await ok(login(client));
  assert.equal((await ok(client.get('/me/security'))).recoveryCodesLeft, 0);
});

test('guessing the second step is limited', async () => {
  const client = await addTwoStepClient(server);
  for (let tries = 0; tries < 10; tries += 1) {
    await refused(login(client, { twoStepCode: `guess ${tries}` }), 401, 'wrong_two_step_code');
  }
  await refused(login(client, { twoStepCode: client.recoveryCodes[0] }), 429, 'rate_limited');
});

test('six characters that are not digits are just a wrong second step', async () => {
  await refused(
    login(await addTwoStepClient(server), { twoStepCode: 'çãoçãé' }),
    401,
    'wrong_two_step_code',
  );
});

test('the database holds neither the secret nor a recovery code in the clear', async () => {
  const { id, secret, recoveryCodes } = await addTwoStepClient(server);
  const { held } = await db.one(sql`
    SELECT string_agg(sealed_secret || digest, '') AS held
    FROM authenticators JOIN recovery_codes USING (account_id) WHERE account_id = ${id}`);
  for (const text of [secret, ...recoveryCodes])
    assert.ok(!held.includes(text.replaceAll('-', '')));
});

test('a new password ends the calendar feed', async () => {
  const client = await addClient();
  const { pathname } = new URL((await ok(client.post('/me/calendar-feed'))).url);
  await ok(visitor.get(pathname));
  await ok(client.put('/me/password', { password: NEW_PASSWORD, ...PROOF }));
  await refused(visitor.get(pathname), 404, 'not_found');
});
