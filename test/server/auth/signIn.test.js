import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { CODES_PER_NETWORK, FAILURES_PER_NETWORK } from '../../../server/auth/limits.js';
import {
  NEW_PASSWORD,
  newAddress,
  otherThan,
  PASSWORD,
  requestCode,
} from '../../support/accounts.js';
import { ok, refused } from '../../support/httpClient.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
after(server.close);
const { db, visitor } = server;

const askForCode = (email, headers) => visitor.post('/auth/code/request', { email }, headers);
const enterCode = details => visitor.post('/auth/code', details);
const login = (email, password) => visitor.post('/auth/login', { email, password });
const together = (count, call) => Promise.all(Array.from({ length: count }, call));
const countOf = (answers, status) => answers.filter(answer => answer.status === status).length;

const freshCode = async (email = newAddress()) => ({
  email,
  code: await requestCode(server, email),
});

test('an address typed loosely and a code pasted with a space open one account', async () => {
  const { email, code } = await freshCode(' Someone@Example.test');
  const pasted = `${code.slice(0, 3)} ${code.slice(3)}`;
  assert.equal((await ok(enterCode({ email, code: pasted, password: PASSWORD }))).user, null);
  await ok(login('someone@example.test', PASSWORD));
  assert.deepEqual(await db.many(sql`SELECT email FROM accounts WHERE email ILIKE '%someone%'`), [
    { email: 'someone@example.test' },
  ]);
});

test('an address owns nothing until its code comes back, and neither is stored', async () => {
  const { email, code } = await freshCode();
  assert.equal(await db.run(sql`SELECT FROM accounts WHERE email = ${email}`), 0);
  const rows = await db.many(sql`SELECT claim_digest || code_digest AS held FROM mailed_codes`);
  assert.ok(rows.length > 0);
  assert.ok(rows.every(({ held }) => !held.includes(code) && !held.includes(email)));
});

test('a code works once, even when it is sent several times together', async () => {
  const details = await freshCode();
  assert.equal(countOf(await together(5, () => enterCode(details)), 200), 1);
  await refused(enterCode(details), 401, 'wrong_code');
});

test('a code survives four wrong tries and not five', async () => {
  for (const [wrongTries, status] of [
    [4, 200],
    [5, 401],
  ]) {
    const { email, code } = await freshCode();
    await together(wrongTries, () => enterCode({ email, code: otherThan(code) }));
    assert.equal((await enterCode({ email, code })).status, status);
  }
});

test('a code lasts ten minutes and is then swept away', async () => {
  const [early, late] = [await freshCode(), await freshCode()];
  const wait = minutes =>
    db.run(
      sql`UPDATE mailed_codes SET expires_at = expires_at - make_interval(mins => ${minutes})`,
    );
  await wait(8);
  await ok(enterCode(early));
  await wait(2);
  await refused(enterCode(late), 401, 'wrong_code');
  await server.moveClock(server.services.clock.now());
  assert.equal(await db.run(sql`SELECT FROM mailed_codes`), 0);
});

test('only the newest code works, and only for its own address', async () => {
  const first = await freshCode();
  const second = await freshCode(first.email);
  await refused(enterCode(first), 401, 'wrong_code');
  await refused(enterCode({ ...second, email: newAddress() }), 401, 'wrong_code');
  await ok(enterCode(second));
});

test('the code is mailed in the language of the request', async () => {
  const email = newAddress();
  await ok(askForCode(email, { 'Accept-Language': 'pt-BR' }));
  await ok(askForCode(email, { 'Accept-Language': 'ja' }));
  assert.deepEqual(
    (await server.mailTo(email)).map(mail => mail.subject),
    ['Your Alento code', 'Seu código do Alento'],
  );
});

test('a mail server that is down gives a clear error and costs no tries', async () => {
  const email = newAddress();
  await server.inbox.stop();
  try {
    for (let tries = 0; tries < 10; tries += 1)
      await refused(askForCode(email), 503, 'mail_unavailable');
  } finally {
    await server.inbox.start();
  }
  await ok(enterCode(await freshCode(email)));
});

test('a weak password is refused at its field, and the code stays good', async () => {
  const details = await freshCode();
  const problems = {
    'eleven char': 'too_short:12',
    [PASSWORD.repeat(7)]: 'too_long:128',
    Password1234: 'common_password',
    'qwerty 123456': 'common_password',
    aaaaaaaaaaaa: 'common_password',
  };
  for (const [password, problem] of Object.entries(problems)) {
    const { fields } = await refused(enterCode({ ...details, password }), 400, 'invalid_input');
    assert.deepEqual(fields, { password: problem });
  }
  await ok(enterCode({ ...details, password: PASSWORD }));
});

test('a password is kept as argon2id, and accents match however they were composed', async () => {
  const details = await freshCode();
  const password = 'coração tranquilo';
  await ok(enterCode({ ...details, password: password.normalize('NFD') }));
  await ok(login(details.email, password.normalize('NFC')));
  const account = await db.one(
    sql`SELECT password_hash FROM accounts WHERE email = ${details.email}`,
  );
  assert.match(account.passwordHash, /^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});

test('no answer tells who has an account', async () => {
  const addresses = [
    (await server.addClient({ password: PASSWORD })).email,
    (await server.addClient()).email,
    newAddress(),
  ];
  const [known, ...others] = await Promise.all(
    addresses.map(async email => {
      const answers = [
        await login(email, NEW_PASSWORD),
        await enterCode({ email, code: '123456' }),
        await askForCode(email),
      ];
      return answers.map(({ status, body }) => ({ status, body }));
    }),
  );
  assert.deepEqual(
    known.map(answer => answer.status),
    [401, 401, 202],
  );
  assert.deepEqual(others, [known, known]);
});

test('a reset signs out every other device, and a plain code does not', async () => {
  const client = await server.addClient({ password: PASSWORD });
  assert.equal((await ok(enterCode(await freshCode(client.email)))).user.id, client.id);
  await ok(client.get('/me'));

  const reset = await ok(enterCode({ ...(await freshCode(client.email)), password: NEW_PASSWORD }));
  await ok(server.withToken(reset.accessToken).get('/me'));
  await refused(client.get('/me'), 401, 'unauthorized');
  await refused(login(client.email, PASSWORD), 401, 'wrong_credentials');
  await ok(login(client.email, NEW_PASSWORD));
});

test('right passwords are never limited; ten wrong ones are, and a code still works', async () => {
  const { email } = await server.addClient({ password: PASSWORD });
  for (let tries = 0; tries < 11; tries += 1) await ok(login(email, PASSWORD));

  const guesses = await together(14, () => login(email.toUpperCase(), NEW_PASSWORD));
  assert.deepEqual([countOf(guesses, 401), countOf(guesses, 429)], [10, 4]);
  const { status, headers } = await login(email, PASSWORD);
  assert.equal(status, 429);
  assert.ok(Number(headers.get('retry-after')) > 0);
  await ok(enterCode(await freshCode(email)));
});

test('one address gets at most eight codes at a time, and thirty guesses a day', async () => {
  const email = newAddress();
  const guesses = await together(32, () => enterCode({ email, code: '123456' }));
  assert.equal(countOf(guesses, 429), 2);
  assert.equal(countOf(await together(10, () => askForCode(email)), 429), 2);
  assert.equal((await server.mailTo(email)).length, 8);
});

test('a network address has limits of its own', async t => {
  t.after(() => db.run(sql`DELETE FROM rate_limits`));
  await refused(login(newAddress(), PASSWORD), 401, 'wrong_credentials');
  await ok(askForCode(newAddress()));
  for (const { name, tries } of [FAILURES_PER_NETWORK, CODES_PER_NETWORK]) {
    await db.run(sql`UPDATE rate_limits SET points = ${tries} WHERE starts_with(key, ${name})`);
  }
  await refused(login(newAddress(), PASSWORD), 429, 'rate_limited');
  await refused(askForCode(newAddress()), 429, 'rate_limited');
});
