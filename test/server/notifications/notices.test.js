import assert from 'node:assert/strict';
import { on, once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { LIVE_SOCKET } from '@alento/domain/liveSocket.js';
import { APP_LANGUAGES } from '@alento/domain/vocabulary.js';
import sql from 'sql-template-tag';
import WebSocket from 'ws';
import { signOutDevices } from '../../../server/auth/signOutDevices.js';
import { notify, notifyAll } from '../../../server/notifications/announce.js';
import { personalData } from '../../../server/notifications/personalData.js';
import { kindOf } from '../../../src/config/noticeKinds.js';
import { ok, refused } from '../../support/httpClient.js';
import { cancel, choose, inboxOf, kindsOf, move, startNoticeTest } from '../../support/notices.js';
import { book, february } from '../../support/scheduling.js';

const { server, booked, subjectsTo } = await startNoticeTest();
const { services, db } = server;

const TELLING_WORDS =
  /therap|terap|psych|psic|mental|session|sessão|sesión|client|patient|pacient/i;

const sendNotices = (person, kinds, details) => {
  const notices = kinds.map(kind => ({ userId: person.id, kind, ...details }));
  return db.transaction(tx => notifyAll(services, tx, notices));
};

const signOutEverywhere = person => db.transaction(tx => signOutDevices(services, tx, person.id));

const openSocket = async firstFrame => {
  const socket = new WebSocket(server.url + LIVE_SOCKET.path);
  const frames = on(socket, 'message');
  const closed = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');
  socket.send(firstFrame);
  return { closed, next: async () => JSON.parse((await frames.next()).value[0]) };
};

const listen = ({ accessToken }) =>
  openSocket(JSON.stringify({ type: 'listen', token: accessToken }));

test("a booking tells both people, and the client's own notice starts out read", async () => {
  const { client, psychologist } = await booked();
  const [[own], [other]] = [await inboxOf(client), await inboxOf(psychologist)];
  assert.deepEqual([own.kind, own.read], ['booked', true]);
  assert.deepEqual([other.kind, other.read], ['booked', false]);
});

test('a change that rolls back tells nobody', async () => {
  const client = await server.addClient();
  const failing = db.transaction(async tx => {
    await notify(services, tx, { userId: client.id, kind: 'slot_opened' });
    throw new Error('Rolled back');
  });
  await assert.rejects(failing, /Rolled back/);
  assert.deepEqual([await kindsOf(client), await subjectsTo(client)], [[], []]);
});

test('with everything off, only a cancellation by the other person is mailed', async () => {
  const [client, psychologist] = [await server.addClient(), await server.addPsychologist()];
  for (const person of [client, psychologist])
    await choose(person, { remindersEnabled: false, mailEnabled: false });
  await cancel(psychologist, await ok(book(client, psychologist, february(4, '10:00'))));
  assert.deepEqual(await subjectsTo(client), ['Cancelled: Thursday, 4 February, 10:00']);
  assert.deepEqual(await subjectsTo(psychologist), []);
  assert.deepEqual(await kindsOf(psychologist), ['booked', 'cancelled']);
});

test('changing one setting keeps the others, and a bad value is refused', async () => {
  const client = await server.addClient();
  await choose(client, { remindDayBefore: false });
  await choose(client, { mailEnabled: false });
  const badValue = client.patch('/me/notification-settings', { mailEnabled: 'yes' });
  await refused(badValue, 400, 'invalid_input');
  assert.deepEqual(await ok(client.get('/me/notification-settings')), {
    remindersEnabled: true,
    remindDayBefore: false,
    remindHourBefore: true,
    mailEnabled: false,
  });
});

test('no notice, mail or calendar entry holds a name, a note or a reason', async () => {
  const { client, psychologist, session } = await booked({ clientNote: 'Panic at night' });
  await cancel(psychologist, await move(client, session, february(5, '10:00')), 'Migraine');
  for (const [reader, other] of [
    [client, psychologist],
    [psychologist, client],
  ]) {
    const mail = await server.mailTo(reader.email);
    assert.equal(mail.length, 3);
    assert.doesNotMatch(JSON.stringify(mail), TELLING_WORDS);
    const everything = JSON.stringify([mail, await inboxOf(reader)]);
    for (const secret of [other.displayName, other.email, 'Panic', 'Migraine'])
      assert.ok(!everything.includes(secret), secret);
  }
});

for (const language of APP_LANGUAGES) {
  test(`every kind has a screen to open, and discreet words in ${language}`, async () => {
    const path = `../../../src/assets/locale/${language}/notifications.json`;
    const { titles, bodies } = JSON.parse(await readFile(new URL(path, import.meta.url)));
    const kinds = Object.keys(titles).filter(kind => kind !== 'other');
    assert.deepEqual(Object.keys(bodies), Object.keys(titles));
    assert.doesNotMatch([titles, bodies].flatMap(Object.values).join(), TELLING_WORDS);
    for (const kind of kinds) assert.notDeepEqual(kindOf({ kind }), kindOf({ kind: 'other' }));

    const { id, startsAt } = (await booked()).session;
    const details = { appointmentId: id, startsAt, previousStartsAt: startsAt };
    const readers = await Promise.all(kinds.map(() => server.addClient({ language })));
    await Promise.all(readers.map((reader, index) => sendNotices(reader, [kinds[index]], details)));
    for (const reader of readers) {
      const [{ subject, text }] = await server.mailTo(reader.email);
      assert.doesNotMatch(subject + text, TELLING_WORDS);
      assert.doesNotMatch(subject + text, /notifications\.|{{|\$t/);
    }
  });
}

test('the inbox pages newest first, and marks as read only up to a given notice', async () => {
  const [client, stranger] = [await server.addClient(), await server.addClient()];
  await choose(client, { mailEnabled: false });
  await sendNotices(client, ['series_ended', ...Array(20).fill('slot_opened')]);
  const first = await ok(client.get('/notifications'));
  const throughId = first.items[1].id;
  await refused(stranger.post('/notifications/read', { throughId }), 404, 'not_found');
  await ok(client.post('/notifications/read', { throughId }));

  const { items, next } = await ok(client.get(`/notifications?after=${first.next}`));
  assert.deepEqual([items.length, items[0].kind, items[0].read], [1, 'series_ended', true]);
  assert.equal(next, null);
  const unread = (await inboxOf(client)).filter(notice => !notice.read);
  assert.deepEqual(unread, [first.items[0]]);
  await refused(client.get('/notifications?after=nonsense'), 400, 'invalid_input');
});

test('notices are dropped after 90 days', async () => {
  const client = await server.addClient();
  await sendNotices(client, ['slot_opened']);
  await server.moveClock('2027-05-02T08:00:00Z');
  assert.deepEqual(await kindsOf(client), ['slot_opened']);
  await server.moveClock('2027-05-02T08:01:00Z');
  assert.deepEqual(await kindsOf(client), []);
});

test('a device has one token, which goes when it is signed out', async () => {
  const client = await server.addClient();
  const platforms = async () =>
    (await personalData(services, client)).deviceTokens.map(({ platform }) => platform);
  await ok(client.post('/device-tokens', { token: 'first', platform: 'web' }));
  const saved = await ok(client.post('/device-tokens', { token: 'second', platform: 'iOS' }));
  assert.deepEqual([saved.userId, saved.token], [client.id, 'second']);
  await refused(
    client.post('/device-tokens', { token: ' ', platform: 'ios' }),
    400,
    'invalid_input',
  );
  assert.deepEqual(await platforms(), ['ios']);

  await signOutEverywhere(client);
  assert.deepEqual(await platforms(), []);
});

test("the socket gives the latest notices, then each new one, and nobody else's", async () => {
  const { client, psychologist, session } = await booked();
  const socket = await listen(client);
  assert.deepEqual(await socket.next(), { type: 'latest', notices: await inboxOf(client) });

  await sendNotices(psychologist, ['application_approved']);
  await cancel(psychologist, session);
  const [newest] = await inboxOf(client);
  assert.deepEqual(await socket.next(), { type: 'new', notices: [newest] });
});

test('the socket refuses a first frame that is not a live token', async () => {
  for (const frame of ['{"type":"listen","token":"wrong"}', '{"type":"listen"}', 'null', 'hello'])
    assert.equal(await (await openSocket(frame)).closed, LIVE_SOCKET.refused);
});

test('the socket closes when its device is signed out', async () => {
  const client = await server.addClient();
  const socket = await listen(client);
  await socket.next();
  await signOutEverywhere(client);
  assert.equal(await socket.closed, LIVE_SOCKET.refused);
});

test('after a gap in the messages between servers, the app is told to connect again', async () => {
  const socket = await listen(await server.addClient());
  await socket.next();
  await db.run(sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND query = 'LISTEN alento'`);
  assert.equal(await socket.closed, 1013);
});
