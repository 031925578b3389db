import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, test } from 'node:test';
import sql from 'sql-template-tag';
import { enqueue } from '../../../server/infrastructure/queue.js';
import { mailedCode, PASSWORD } from '../../support/accounts.js';
import { ok, refused } from '../../support/httpClient.js';
import { dumpOf, tablesHolding } from '../../support/privacy/dump.js';
import { addFullRecords } from '../../support/privacy/fullRecords.js';
import { book, february, noticesOf, upcomingOf } from '../../support/scheduling.js';
import { START, startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
after(server.close);
const reviewer = await server.addReviewer();

afterEach(() => {
  server.services.clock.set(START);
  return server.db.run(sql`DELETE FROM deletion_requests WHERE completed_at IS NULL`);
});

const ask = person => ok(person.post('/deletion-requests'));
const complete = ({ id }) => reviewer.post(`/review/deletion-requests/${id}/complete`);
const erase = async person => ok(complete(await ask(person)));

test('a request signs out other devices and stops bookings, until it is withdrawn', async () => {
  const [client, psychologist] = [await server.addClient(), await server.addPsychologist()];
  const otherDevice = await server.signIn(client.email);
  const request = await ask(client);
  assert.deepEqual([request.status, request.dueAt], ['open', '2027-03-01T08:00:00.000Z']);
  await refused(otherDevice.get('/me'), 401, 'unauthorized');
  await refused(book(client, psychologist, february(4, '10:00')), 422, 'deletion_pending');

  server.services.clock.set(february(2, '08:00'));
  assert.deepEqual(await ask(client), request);
  assert.equal((await ok(client.get('/me'))).deletionRequestedAt, START);

  await ok(client.delete('/deletion-requests'));
  await refused(complete(request), 404, 'not_found');
  await ok(book(client, psychologist, february(4, '10:00')));
});

test('a psychologist is out of Find while their request is open', async () => {
  const client = await server.addClient();
  const psychologist = await server.addPsychologist({ displayName: 'Leaving Soon' });
  const found = async () => (await ok(client.get('/psychologists?q=leaving'))).items;
  const listed = await found();
  assert.equal(listed.length, 1);

  await ask(psychologist);
  await server.moveClock(february(3, '08:00'));
  assert.deepEqual(await found(), []);
  await ok(psychologist.delete('/deletion-requests'));
  assert.deepEqual(await found(), [{ ...listed[0], nextFreeAt: february(4, '09:00') }]);
});

test('the queue is oldest first across its pages', async () => {
  const asked = [];
  for (let day = 22; day >= 1; day -= 1) {
    server.services.clock.set(february(day, '08:00'));
    asked.unshift((await ask(await server.addClient())).id);
  }
  const first = await ok(reviewer.get('/review/deletion-requests'));
  const second = await ok(reviewer.get(`/review/deletion-requests?after=${first.next}`));
  assert.deepEqual(
    [...first.items, ...second.items].map(({ id }) => id),
    asked,
  );
  assert.equal(second.next, null);
});

test('reviewers are mailed once with a week left and once with a day left', async () => {
  const client = await server.addClient();
  await ask(client);
  const mailsBy = async instant => {
    await Promise.all([server.moveClock(instant), server.moveClock(instant)]);
    return server.mailTo(reviewer.email);
  };
  assert.equal((await mailsBy(february(22, '07:59'))).length, 0);
  assert.equal((await mailsBy(february(22, '08:00'))).length, 1);
  assert.equal((await mailsBy(february(27, '08:00'))).length, 1);
  const mails = await mailsBy(february(28, '08:00'));
  assert.equal(mails.length, 2);
  assert.match(mails[0].text, /Monday, 1 March, 08:00/);
  assert.ok(!mails[0].text.includes(client.email));
});

test('after erasure no table holds anything of a client but their id', async () => {
  const { client, psychologist, session, words } = await addFullRecords(server);
  const code = await mailedCode(server, client.email);
  await enqueue(server.db, 'mailDeletionWarning', { userId: client.id });
  const done = await erase(client);
  assert.deepEqual([done.status, done.completedAt], ['done', START]);

  const dump = await dumpOf(server.db);
  assert.deepEqual(tablesHolding(dump, client.id), [
    'appointments',
    'deletion_requests',
    'identities',
    'staff_actions',
  ]);
  assert.deepEqual(tablesHolding(dump, client.email), []);
  assert.deepEqual(tablesHolding(dump, words.clientName), []);
  const sealedText = dump.filter(({ row }) => row.includes(client.id) && row.includes('\\x'));
  assert.deepEqual(sealedText, []);

  const kept = await ok(psychologist.get(`/appointments/${session.id}`));
  assert.deepEqual([kept.status, kept.client.displayName], ['cancelled_client', null]);
  assert.equal((await noticesOf(psychologist, 'cancelled'))[0].appointmentId, session.id);
  assert.ok(
    (await server.mailTo(psychologist.email)).some(
      ({ subject, text }) => /cancelled/i.test(subject) && text.includes('4 February'),
    ),
  );

  const { email, refreshToken } = client;
  for (const [path, proof] of [
    ['login', { password: PASSWORD }],
    ['code', { code }],
    ['refresh', { refreshToken }],
  ]) {
    assert.equal(
      (await server.visitor.post(`/auth/${path}`, { email, ...proof })).status,
      401,
      path,
    );
  }
  assert.deepEqual(await ok(complete(done)), done);
});

test('a psychologist is erased too, and sessions go once both people have', async () => {
  const { client, psychologist, session, words } = await addFullRecords(server);
  await erase(psychologist);

  const dump = await dumpOf(server.db);
  assert.deepEqual(tablesHolding(dump, psychologist.id), [
    'appointments',
    'deletion_requests',
    'identities',
    'staff_actions',
  ]);
  for (const text of [psychologist.email, words.psychologistName, words.registration, words.bio]) {
    assert.deepEqual(tablesHolding(dump, text), []);
  }
  const history = JSON.stringify(await ok(client.get('/appointments?when=past')));
  assert.ok(history.includes(words.bookingNote) && !history.includes(words.psychologistReason));
  assert.equal((await noticesOf(client, 'cancelled'))[0].appointmentId, session.id);

  await erase(client);
  assert.deepEqual(tablesHolding(await dumpOf(server.db), session.id), []);
});

test('an erasure that fails at its last step leaves everything in place', async () => {
  const request = await ask((await addFullRecords(server)).client);
  const before = await dumpOf(server.db);
  await server.db.run(sql`
    ALTER TABLE deletion_requests ADD CONSTRAINT broken CHECK (completed_at IS NULL) NOT VALID`);
  await refused(complete(request), 500, 'server_error');
  await server.db.run(sql`ALTER TABLE deletion_requests DROP CONSTRAINT broken`);

  assert.equal(server.takeErrors().length, 1);
  assert.deepEqual(new Set(await dumpOf(server.db)), new Set(before));
});

test('bookings that race an erasure leave no session with the erased person', async () => {
  for (const leaver of ['client', 'psychologist', 'client', 'psychologist']) {
    const people = {
      client: await server.addClient(),
      psychologist: await server.addPsychologist(),
    };
    const { client, psychologist } = people;
    const bookings = [4, 5, 6].map(day => book(client, psychologist, february(day, '10:00')));
    await erase(people[leaver]);
    for (const { status } of await Promise.all(bookings)) assert.ok(status < 500);
    assert.deepEqual(await upcomingOf(leaver === 'client' ? psychologist : client), []);
  }
});

test('an erasure goes through while the psychologist keeps changing their profile', async () => {
  const psychologist = await server.addPsychologist();
  const renameUntilRefused = async () => {
    const { status } = await psychologist.patch('/me', { displayName: randomUUID() });
    return status === 200 ? renameUntilRefused() : status;
  };
  const [lastStatus] = await Promise.all([renameUntilRefused(), erase(psychologist)]);
  assert.ok([401, 404].includes(lastStatus));
});

test('of a withdrawal and a completion at once, exactly one takes effect', async () => {
  const client = await server.addClient();
  const request = await ask(client);
  const [completion] = await Promise.all([complete(request), client.delete('/deletion-requests')]);
  const { status } = await client.get('/me');
  assert.deepEqual([completion.status, status], status === 200 ? [404, 200] : [200, 401]);
});
