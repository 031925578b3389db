import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import sql from 'sql-template-tag';
import { newAddress } from '../../support/accounts.js';
import { ok, refused } from '../../support/httpClient.js';
import { START, startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
after(server.close);

const PROFILE = {
  role: 'client',
  displayName: 'Ana',
  birthDate: '1990-05-17',
  timeZone: 'America/Sao_Paulo',
  language: 'pt-BR',
  consent: true,
};

const newcomer = () => server.signIn(newAddress());
const setUp = async changes => (await newcomer()).post('/me', { ...PROFILE, ...changes });

const addReviewer = (address, env = { DATABASE_URL: server.services.settings.databaseUrl }) => {
  const { DATABASE_URL, ...inherited } = process.env;
  return promisify(execFile)(process.execPath, ['server/commands/addReviewer.js', address], {
    env: { ...inherited, ...env },
  });
};

test('a profile is set up once, with the time of consent', async () => {
  const person = await newcomer();
  await refused(person.get('/me'), 404, 'not_found');

  const user = await ok(person.post('/me', { ...PROFILE, displayName: '  Ana   Lúcia ' }));
  assert.deepEqual(
    [user.displayName, user.consentedAt, user.remindersEnabled],
    ['Ana Lúcia', START, true],
  );
  await refused(person.post('/me', { ...PROFILE, role: 'psychologist' }), 409, 'profile_exists');
  assert.deepEqual(await ok(person.get('/me')), user);
});

test('bad details are named by field, and sign-up never grants reviewer', async () => {
  const bad = {
    role: 'reviewer',
    displayName: ' ',
    birthDate: '1990-02-30',
    timeZone: 'Europe/Atlantis',
    language: 'tlh',
    consent: false,
  };
  assert.deepEqual((await refused(setUp(bad), 400, 'invalid_input')).fields, {
    role: 'choose_one',
    displayName: 'required',
    birthDate: 'invalid_date',
    timeZone: 'unknown_zone',
    language: 'choose_one',
    consent: 'consent_needed',
  });
});

test('old and new names of a zone are accepted', async () => {
  for (const timeZone of ['US/Pacific', 'Europe/Kyiv', 'Asia/Calcutta']) {
    assert.equal((await ok(setUp({ timeZone }))).timeZone, timeZone);
  }
});

test("the eighteenth birthday begins in the person's own zone", async t => {
  t.after(() => server.moveClock(START));
  // 00:30 on 1 February in Kolkata.
  await server.moveClock('2027-01-31T19:00:00.000Z');
  const timeZone = 'Asia/Kolkata';
  assert.equal((await ok(setUp({ timeZone, birthDate: '2009-02-01' }))).birthDate, '2009-02-01');
  await refused(setUp({ timeZone, birthDate: '2009-02-02' }), 422, 'underage');
  await refused(setUp({ timeZone: 'UTC', birthDate: '2009-02-01' }), 422, 'underage');
});

test('an edit changes only what it names, and never the role or address', async () => {
  const client = await server.addClient();
  const before = await ok(client.get('/me'));
  const changes = { timeZone: 'Asia/Tokyo', remindersEnabled: false };
  const saved = await ok(
    client.patch('/me', { ...changes, role: 'reviewer', email: newAddress() }),
  );
  assert.deepEqual(saved, { ...before, ...changes });

  await refused(
    client.patch('/me', { displayName: 'Kid', birthDate: '2015-01-01' }),
    422,
    'underage',
  );
  assert.deepEqual(await ok(client.get('/me')), saved);
});

test("a psychologist's hours follow a change of zone", async () => {
  const psychologist = await server.addPsychologist();
  await ok(psychologist.patch('/me', { timeZone: 'Asia/Tokyo' }));
  const { nextFreeAt } = await server.db.one(
    sql`SELECT next_free_at FROM psychologists WHERE user_id = ${psychologist.id}`,
  );
  assert.equal(nextFreeAt.toISOString(), '2027-02-02T00:00:00.000Z');
});

test('reviewer:add makes a reviewer, once, and records it', async () => {
  await addReviewer(' Robin@Example.test');
  assert.match((await addReviewer('robin@example.test')).stdout, /is a reviewer/);
  const { id, role } = await server.signIn('robin@example.test');
  assert.equal(role, 'reviewer');
  assert.deepEqual(
    await server.db.many(sql`SELECT action FROM staff_actions WHERE subject_id = ${id}`),
    [{ action: 'reviewer_added' }],
  );
});

test('reviewer:add says why it refuses', async () => {
  const client = await server.addClient();
  await Promise.all([
    assert.rejects(addReviewer(client.email), { code: 1, stderr: /belongs to a client/ }),
    assert.rejects(addReviewer('robin'), { code: 1, stderr: /Give one address/ }),
    assert.rejects(addReviewer(newAddress(), {}), { code: 1, stderr: /Set DATABASE_URL/ }),
  ]);
  assert.equal((await ok(client.get('/me'))).role, 'client');
});
